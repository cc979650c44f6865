import { randomUUID } from 'node:crypto';

const nothing = async () => null;
const allowed = async () => ({ status: 'granted', granted: true, canAskAgain: true });

/** The native halves of Expo's libraries, so that their own JavaScript runs as it does on a phone. */
export function nativeModulesOf(phone) {
  const register = async (name, options) => void phone.tasks.set(name, options);
  const isRegistered = async (name) => phone.tasks.has(name);
  return {
    ExpoTaskManager: {
      EVENT_NAME: 'TaskManager.executeTask',
      isTaskRegisteredAsync: isRegistered,
      notifyTaskFinishedAsync: async (_name, { result }) => phone.onTaskFinished(result),
    },
    ExpoBackgroundTask: { getStatusAsync: async () => 2, registerTaskAsync: register },
    ExpoBackgroundNotificationTasksModule: { registerTaskAsync: register },
    ExpoNotificationScheduler: {
      getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
      cancelScheduledNotificationAsync: async (id) => void phone.pending.delete(id),
      async scheduleNotificationAsync(identifier, { data, ...rest }, trigger) {
        const payload = phone.os === 'ios' ? { data } : { dataString: JSON.stringify(data) };
        const request = { identifier, content: { ...rest, ...payload }, trigger };
        phone[trigger?.type === 'date' ? 'pending' : 'tray'].set(identifier, request);
      },
    },
    ExpoNotificationPresenter: {
      getPresentedNotificationsAsync: async () =>
        [...phone.tray.values()].map((request) => ({ request })),
      dismissNotificationAsync: async (id) => void phone.tray.delete(id),
    },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => phone.lastResponse,
      clearLastNotificationResponse: () => (phone.lastResponse = null),
    },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: allowed,
      requestPermissionsAsync: allowed,
    },
    ExpoNotificationCategoriesModule: {
      setNotificationCategoryAsync: async (id, actions) => (phone.categories[id] = actions),
    },
    ExpoNotificationChannelManager: {
      getNotificationChannelAsync: async (id) => phone.channels[id] ?? null,
      setNotificationChannelAsync: async (id, channel) => (phone.channels[id] = channel),
    },
    ExpoNotificationChannelGroupManager: {},
    ExpoTopicSubscriptionModule: {},
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: nothing },
    ExpoLocation: {
      getForegroundPermissionsAsync: allowed,
      requestForegroundPermissionsAsync: allowed,
      getBackgroundPermissionsAsync: allowed,
      requestBackgroundPermissionsAsync: allowed,
      getCurrentPositionAsync: async () => ({ coords: phone.position }),
      hasStartedGeofencingAsync: isRegistered,
      startGeofencingAsync: register,
      stopGeofencingAsync: async (name) => void phone.tasks.delete(name),
    },
    ExpoLocalization: {
      getLocales: () => [{ languageCode: 'en' }],
      getCalendars: () => [{ timeZone: phone.zone }],
    },
    ExpoSplashScreen: {
      preventAutoHideAsync: async () => phone.splash.push('held'),
      hide: () => phone.splash.push('hidden'),
    },
    ExpoWidgets: {
      Widget: class {
        constructor(_name, layout) {
          this.layout = layout;
        }
        updateTimeline(timeline) {
          phone.widget = { layout: this.layout, timeline };
        }
      },
    },
    ExpoCrypto: { randomUUID },
    CalendarNext: {
      ExpoCalendar: class {},
      ExpoCalendarAttendee: class {},
      ExpoCalendarEvent: class {},
      ExpoCalendarReminder: class {},
      getCalendarPermissions: allowed,
    },
  };
}
