import type { NotificationResponse } from 'expo-notifications';
import { z } from 'zod';
import type { Plan } from '@/domain/plan';
import { isSameTrip, statusSchema, type Status } from '@/domain/status';
import type { Statuses } from '../appointments/statuses';
import type { Base } from '../base';
import type { Plans } from '../planner/plans';
import { createSerial } from '../serial';
import { StorageError } from '../storage/disk';
import { payloadOf, type Tray } from './tray';

const REMEMBERED_PRESSES = 30;

interface Parts {
  plans: Plans;
  statuses: Statuses;
  tray: Tray;
  openLink(link: string): void;
}

/** Handles a tap on an alert or its buttons. A phone may deliver one twice, even after a restart. */
export function createResponder(
  base: Base,
  { plans, statuses, tray, openLink }: Parts,
): (response: NotificationResponse) => Promise<void> {
  const { notifications } = base.platform;
  const serial = createSerial();
  const handled = base.db.cell<string[]>({
    name: 'handledPresses',
    schema: z.array(z.string()),
    initial: [],
    isCache: true,
  });

  async function advance(plan: Plan, status: Status, link: string): Promise<void> {
    try {
      await statuses.advance(plan, status);
    } catch (error) {
      // With no screen, a toast would tell nobody.
      if (error instanceof StorageError && !base.device.getState().active) {
        const { id, title } = plan.occurrence;
        const body = base.words.getState().t(`common.storage.${error.problem}`);
        await tray.post(`unsaved/${id}`, { title, body, link, channel: 'updates' });
      }
      throw error;
    }
  }

  async function respond({ notification, actionIdentifier }: NotificationResponse): Promise<void> {
    const { request, date } = notification;
    const payload = payloadOf(request);
    const press = `${request.identifier}|${date}|${actionIdentifier}`;
    await base.db.open();
    if (!payload || handled.get().includes(press)) return;

    const { link, occurrenceId, start } = payload;
    const status = statusSchema.safeParse(actionIdentifier).data;
    if (actionIdentifier === notifications.DEFAULT_ACTION_IDENTIFIER) openLink(link);
    else if (status && occurrenceId && start) {
      const plan = await plans.find(occurrenceId);
      if (plan && isSameTrip({ start }, plan.occurrence)) await advance(plan, status, link);
      await notifications.dismissNotificationAsync(request.identifier);
    }
    await handled.update((presses) => [press, ...presses].slice(0, REMEMBERED_PRESSES));
    notifications.clearLastNotificationResponse();
  }

  return (response) => serial(() => respond(response));
}
