import {
  decideAlerts,
  ledgerSchema,
  type Alert,
  type AlertDecision,
  type Ledger,
} from '@/domain/alerts';
import type { Plan } from '@/domain/plan';
import { HOUR, type Instant } from '@/domain/time';
import type { Statuses } from '../appointments/statuses';
import type { Base } from '../base';
import { fingerprintOf, messageFor } from './messages';
import { payloadOf, type Tray } from './tray';

/** iOS holds 64 and silently drops the rest. Android allows 500, but each needs a travel answer. */
const BUDGET = { ios: 60, android: 120 };
const NEAR = 3 * HOUR;

export interface Alerts {
  decide(plans: Plan[], horizon: Instant, awaitsAnswer: (plan: Plan) => boolean): AlertDecision;
  /** Compares the decision with what the phone holds, and applies the difference. */
  apply(decision: AlertDecision): Promise<void>;
}

export function createAlerts(base: Base, tray: Tray, statuses: Statuses): Alerts {
  const { notifications, clock, os } = base.platform;
  const ledger = base.db.cell<Ledger>({
    name: 'alertLedger',
    schema: ledgerSchema,
    initial: { alerts: {}, told: {} },
    isCache: true,
  });
  const setSinceLaunch = new Set<string>();

  /**
   * A force-stop clears Android's alarms but not the library's list of them, so each launch sets
   * them again. One with no screen, which can come every 15 minutes, sets only the near ones.
   */
  const trustsPendingList = ({ id, fireAt }: Alert): boolean =>
    os === 'ios' ||
    setSinceLaunch.has(id) ||
    (!base.device.getState().active && fireAt > clock.now() + NEAR);

  async function apply(decision: AlertDecision): Promise<void> {
    const words = base.words.getState();
    const [pending, presented] = await Promise.all([
      notifications.getAllScheduledNotificationsAsync(),
      notifications.getPresentedNotificationsAsync(),
    ]);
    const held = new Map(
      pending.map((request) => [request.identifier, payloadOf(request)?.planned]),
    );
    const wanted = new Set([...decision.upcoming, ...decision.immediate].map(({ id }) => id));
    const recorded = { ...decision.ledger.alerts };

    async function post(alert: Alert): Promise<void> {
      const fingerprint = fingerprintOf(alert, words);
      if (held.get(alert.id)?.fingerprint === fingerprint && trustsPendingList(alert)) return;
      try {
        if (decision.immediate.includes(alert)) {
          if (held.has(alert.id)) await notifications.cancelScheduledNotificationAsync(alert.id);
          // A run that was cut short may have shown it and not recorded that.
          if (presented.some(({ request }) => request.identifier === alert.id)) return;
        }
        await tray.post(alert.id, messageFor(alert, words), { fireAt: alert.fireAt, fingerprint });
        setSinceLaunch.add(alert.id);
      } catch (error) {
        delete recorded[alert.id];
        base.report(error);
      }
    }

    // Cancelling comes first, to make room. An alert that the system is delivering late stays.
    const unwanted = [...held].filter(
      ([id, planned]) =>
        planned && !wanted.has(id) && !(decision.standing.has(id) && planned.fireAt <= clock.now()),
    );
    await Promise.all(unwanted.map(([id]) => notifications.cancelScheduledNotificationAsync(id)));
    await tray.prepare();
    await Promise.all([...decision.immediate, ...decision.upcoming].map(post));
    await ledger.update(() => ({ ...decision.ledger, alerts: recorded }));

    for (const { request } of presented) {
      const { identifier } = request;
      if (
        payloadOf(request)?.planned &&
        !decision.standing.has(identifier) &&
        !wanted.has(identifier)
      ) {
        await notifications.dismissNotificationAsync(identifier);
      }
    }
  }

  return {
    apply,
    decide: (plans, horizon, awaitsAnswer) =>
      decideAlerts({
        plans,
        horizon,
        awaitsAnswer,
        statusOf: statuses.of,
        settings: base.settings.get(),
        ledger: ledger.get(),
        zone: base.device.getState().zone,
        now: clock.now(),
        budget: BUDGET[os],
      }),
  };
}
