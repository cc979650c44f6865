import type { NotificationResponse } from 'expo-notifications';
import { z } from 'zod';
import { isSameTrip, statusSchema } from '@/domain/status';
import type { Statuses } from '../appointments/statuses';
import type { Base } from '../base';
import type { Plans } from '../planner/plans';
import { createSerial } from '../serial';
import { payloadOf } from './tray';

const REMEMBERED_PRESSES = 30;

interface Parts {
  plans: Plans;
  statuses: Statuses;
  openLink(link: string): void;
}

/** Handles a tap on an alert or its buttons. A phone may deliver one twice, even after a restart. */
export function createResponder(
  base: Base,
  { plans, statuses, openLink }: Parts,
): (response: NotificationResponse) => Promise<void> {
  const { notifications } = base.platform;
  const serial = createSerial();
  const handled = base.db.cell<string[]>({
    name: 'handledPresses',
    schema: z.array(z.string()),
    initial: [],
    isCache: true,
  });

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
      if (plan && isSameTrip({ start }, plan.occurrence)) await statuses.advance(plan, status);
      await notifications.dismissNotificationAsync(request.identifier);
    }
    await handled.update((presses) => [press, ...presses].slice(0, REMEMBERED_PRESSES));
    notifications.clearLastNotificationResponse();
  }

  return (response) => serial(() => respond(response));
}
