import type { NotificationChannel, NotificationTriggerInput } from 'expo-notifications';
import type { Instant } from '@/domain/time';
import type { Platform } from '@/services/platform';
import { BODY_TAP, IMPORTANCE } from './notificationCenter';
import { permissionCalls } from './permissions';
import type { SimulatedPhone } from './phone';
import type { AppProcess } from './process';

type Notifications = Platform['notifications'];

const TRIGGER_TYPES = { DATE: 'date', TIME_INTERVAL: 'timeInterval' };

/** Nothing means at once. */
function dueTime(trigger: NotificationTriggerInput, now: Instant): Instant | undefined {
  if (!trigger || !('type' in trigger)) return undefined;
  if (trigger.type === 'date') return Number(trigger.date);
  if (trigger.type === 'timeInterval' && !trigger.repeats) return now + trigger.seconds * 1000;
  throw new Error('The simulated phone has no repeating or calendar triggers');
}

/** expo-notifications, as one run of the app sees it. */
export function notificationCalls(phone: SimulatedPhone, process: AppProcess): Notifications {
  const center = phone.notifications;
  const permission = permissionCalls(phone, 'notifications');
  return {
    AndroidImportance: IMPORTANCE as Notifications['AndroidImportance'],
    DEFAULT_ACTION_IDENTIFIER: BODY_TAP,
    SchedulableTriggerInputTypes: TRIGGER_TYPES as Notifications['SchedulableTriggerInputTypes'],
    getPermissionsAsync: permission.get,
    requestPermissionsAsync: permission.request,

    setNotificationHandler: (handler) => void (process.handler = handler),
    addNotificationResponseReceivedListener: (listener) => ({
      remove: process.responses.on(listener),
    }),
    getLastNotificationResponse: () => process.lastResponse,
    clearLastNotificationResponse: () => void (process.lastResponse = null),
    async registerTaskAsync(name) {
      phone.change({ notificationTasks: [...new Set([...phone.state.notificationTasks, name])] });
      return null;
    },

    async scheduleNotificationAsync({ identifier = crypto.randomUUID(), content, trigger }) {
      const now = phone.clock.now();
      const due = dueTime(trigger, now);
      const alert = {
        id: identifier,
        at: due ?? now,
        title: content.title ?? '',
        body: content.body ?? '',
        content: JSON.parse(JSON.stringify(content)),
        channelId: trigger?.channelId,
      };
      if (due === undefined) center.deliver(alert);
      else center.schedule(alert);
      return identifier;
    },
    cancelScheduledNotificationAsync: async (id) => center.cancel(id),
    dismissNotificationAsync: async (id) => center.dismiss(id),
    getAllScheduledNotificationsAsync: async () =>
      phone.state.pending.map((alert) => center.describe(alert).request),
    getPresentedNotificationsAsync: async () =>
      phone.state.tray.map((alert) => center.describe(alert)),

    async setNotificationCategoryAsync(identifier, actions) {
      if (!/[:-]/.test(identifier)) {
        phone.change({ categories: { ...phone.state.categories, [identifier]: actions } });
      }
      return { identifier, actions };
    },
    getNotificationChannelAsync: async (id) => phone.state.channels[id] ?? null,
    async setNotificationChannelAsync(id, wanted) {
      const { os, channels } = phone.state;
      if (os === 'ios') return null;
      // All but its name and description is fixed when a channel is first made.
      const { name, description = null } = wanted;
      const channel = { ...(channels[id] ?? wanted), id, name, description } as NotificationChannel;
      phone.change({ channels: { ...channels, [id]: channel } });
      return channel;
    },
  };
}
