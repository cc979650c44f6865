import { jest } from '@jest/globals';
import { MemoryDisk } from '../../dev/phone/disk';
import { nativeModulesOf } from './nativeModules';

/** All that a system keeps between one run of the real entry point and the next. */
export class Phone {
  os = process.env.EXPO_OS;
  zone = 'Asia/Seoul';
  disk = new MemoryDisk();
  tasks = new Map();
  pending = new Map();
  tray = new Map();
  channels = {};
  categories = {};
  lastResponse = null;

  /** `14:10` on Tuesday 9 March 2027, in Seoul. */
  setClock(time) {
    jest.setSystemTime(Date.parse(`2027-03-09T${time}+09:00`));
    for (const [id, request] of this.pending) {
      if (request.trigger.timestamp > Date.now()) continue;
      this.pending.delete(id);
      this.tray.set(id, request);
    }
  }

  /** Ends the running process, and starts a new one with no screen. */
  async launch() {
    await this.screens?.screen.unmountAsync();
    jest.useFakeTimers({ now: Date.now() });
    jest.resetModules();
    Object.assign(this, { screens: undefined, splash: [], native: {} });

    const expo = require('expo-modules-core');
    for (const [name, calls] of Object.entries(nativeModulesOf(this))) {
      this.native[name] = Object.assign(new expo.NativeModule(), calls, {
        __expo_module_name__: name,
      });
    }
    for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
      const fromPreset = expo[lookUp];
      expo[lookUp] = (name) => (name === 'ExpoGo' ? null : (this.native[name] ?? fromPreset(name)));
    }
    jest.doMock('@react-native-async-storage/async-storage', () => this.disk);

    const { AppRegistry, AppState, Linking, NativeModules } = require('react-native');
    AppState.currentState = 'background';
    // Android gives no answer until it has a screen.
    if (this.os === 'android') Linking.getInitialURL.mockReturnValue(new Promise(() => {}));
    NativeModules.AndroidWidget = {
      getWidgetInfo: async () => [{ widgetId: 1, width: 260, height: 170 }],
      drawWidgetById: (drawing) => (this.widget = drawing),
    };
    this.roots = jest.spyOn(AppRegistry, 'registerComponent');
    this.headlessTasks = jest.spyOn(AppRegistry, 'registerHeadlessTask');
    require('../../index');
  }

  /** Gives the running process a new screen, as a tap on its icon or a link does. */
  async show(url = null) {
    const { AppState, Linking } = require('react-native');
    await this.screens?.screen.unmountAsync();
    // Loading the testing library resets the fake clock.
    const now = Date.now();
    this.screens = require('@testing-library/react-native/pure');
    jest.setSystemTime(now);
    Linking.getInitialURL.mockResolvedValue(url);
    AppState.currentState = 'active';
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
    const Root = this.roots.mock.calls.findLast(([name]) => name === 'main')[1]();
    await this.screens.renderAsync(require('react').createElement(Root));
  }

  /** Resolves when the app tells the system that the task is over. */
  runTask(taskName, data = null) {
    return new Promise((resolve) => {
      this.onTaskFinished = resolve;
      const manager = this.native.ExpoTaskManager;
      manager.emit(manager.EVENT_NAME, { data, error: null, executionInfo: { taskName } });
    });
  }

  /** Presses a button on the newest notification while the app is not running. */
  async press(title) {
    const request = [...this.tray.values()].at(-1);
    const buttons = this.categories[request.content.categoryIdentifier];
    const response = {
      actionIdentifier: buttons.find(({ buttonTitle }) => buttonTitle === title).identifier,
      notification: { request, date: Date.now() },
    };
    if (this.os === 'ios') this.lastResponse = response;
    await this.launch();
    if (this.os === 'android') await this.runTask('seulseul.button', response);
    else await jest.advanceTimersByTimeAsync(0);
  }

  refreshAndroidWidget(widgetAction) {
    const [, provide] = this.headlessTasks.mock.calls.find(([name]) => /Widget/.test(name));
    return provide()({ widgetAction });
  }
}
