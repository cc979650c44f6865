import type { NetInfoState } from '@react-native-community/netinfo';
import type { EmitterSubscription } from 'react-native';
import type { Platform } from '@/services/platform';
import { calendarCalls } from './calendar';
import { locationCalls } from './location';
import { notificationCalls } from './notifications';
import type { SimulatedPhone } from './phone';
import type { AppProcess } from './process';
import { signInPrompts } from './signIn';

const DEVICES = {
  ios: { manufacturer: 'Simulated', modelName: 'iPhone', osVersion: '26.0' },
  android: { manufacturer: 'Simulated', modelName: 'Android phone', osVersion: '16' },
};
const TASK_RESULTS = { Success: 1, Failed: 2 } as const;
const TASK_STATUSES = { Restricted: 1, Available: 2 } as const;

function networkCalls(phone: SimulatedPhone, process: AppProcess): Platform['network'] {
  function current(): NetInfoState {
    const online = !phone.state.airplane;
    const type = online ? 'wifi' : 'none';
    return { type, isConnected: online, isInternetReachable: online } as NetInfoState;
  }
  return {
    addEventListener(listener) {
      // The library reports the present state too, but only after the call has returned.
      phone.track(Promise.resolve().then(() => listener(current())));
      return process.networkChanges.on(() => listener(current()));
    },
  };
}

function linkingCalls(phone: SimulatedPhone, process: AppProcess): Platform['linking'] {
  return {
    addEventListener: (_type, listener) =>
      ({ remove: process.urls.on(listener) }) as EmitterSubscription,
    async getInitialURL() {
      // Android does not answer until the app has a screen.
      if (phone.state.os === 'android' && phone.state.app !== 'active') {
        await new Promise((resolve) => process.appStates.on(resolve));
      }
      return process.initialUrl;
    },
    async openSettings() {
      phone.leave();
      phone.user.seesSettings();
    },
    async openURL(url) {
      // It has a browser and no other app, so a map app's own link fails, as on a new phone.
      if (!/^https?:/.test(url)) throw new Error(`Unable to open URL: ${url}`);
      phone.change({ openedUrls: [...phone.state.openedUrls, url] });
      phone.user.seesOtherApp(url);
    },
  };
}

function backgroundTaskCalls(phone: SimulatedPhone): Platform['backgroundTask'] {
  return {
    BackgroundTaskResult: TASK_RESULTS as Platform['backgroundTask']['BackgroundTaskResult'],
    BackgroundTaskStatus: TASK_STATUSES as Platform['backgroundTask']['BackgroundTaskStatus'],
    getStatusAsync: async () =>
      phone.state.backgroundRefresh ? TASK_STATUSES.Available : TASK_STATUSES.Restricted,
    async registerTaskAsync(name) {
      phone.change({ backgroundTasks: [...new Set([...phone.state.backgroundTasks, name])] });
    },
  };
}

/** The phone as one run of the app sees it. It has no server: whoever launches the app adds one. */
export function createPlatform(phone: SimulatedPhone, process: AppProcess): Platform {
  return {
    os: phone.state.os,
    device: DEVICES[phone.state.os],
    clock: { now: () => phone.clock.now(), zone: () => phone.state.zone, onTick: process.ticks.on },
    languageCode: () => phone.state.language,
    fontScale: () => phone.state.fontScale,
    appVersion: 'development',
    crypto: { randomUUID: () => crypto.randomUUID() },
    storage: process.whileAlive(phone.disk),
    network: networkCalls(phone, process),
    appState: {
      get currentState() {
        return phone.state.app === 'active' ? 'active' : 'background';
      },
      addEventListener: (_type, listener) => ({ remove: process.appStates.on(listener) }),
    },
    linking: process.whileAlive(linkingCalls(phone, process)),
    share: {
      async share({ message, url }) {
        const text = [message, url].filter(Boolean).join('\n');
        phone.change({ shared: [...phone.state.shared, text] });
        phone.user.seesShareSheet(text);
        return { action: 'sharedAction' };
      },
    },
    errors: {
      getGlobalHandler: () => process.errorHandler,
      setGlobalHandler: (handler) => void (process.errorHandler = handler),
    },
    notifications: process.whileAlive(notificationCalls(phone, process)),
    location: process.whileAlive(locationCalls(phone)),
    taskManager: { defineTask: (name, task) => void process.tasks.set(name, task) },
    backgroundTask: process.whileAlive(backgroundTaskCalls(phone)),
    calendar: process.whileAlive(calendarCalls(phone)),
    files: { pick: () => phone.user.picksFile(), share: (file) => phone.user.savesFile(file) },
    signIn: signInPrompts(phone, process),
    widget: process.whileAlive<Platform['widget']>({
      show: async (widget) => phone.change({ widget }),
    }),
  };
}
