import type {
  Notification,
  NotificationAction,
  NotificationContent,
  NotificationResponse,
  NotificationTrigger,
} from 'expo-notifications';
import { Emitter } from './emitter';
import type { SimulatedPhone } from './phone';
import type { PhoneAlert } from './state';

export const BODY_TAP = 'expo.modules.notifications.actions.DEFAULT';
export const IMPORTANCE = {
  UNKNOWN: 0,
  UNSPECIFIED: 1,
  NONE: 2,
  MIN: 3,
  LOW: 4,
  DEFAULT: 5,
  HIGH: 6,
  MAX: 7,
} as const;

const IOS_PENDING_LIMIT = 64;
const ANDROID_ALARM_LIMIT = 500;

const without = (alerts: PhoneAlert[], id: string): PhoneAlert[] =>
  alerts.filter((alert) => alert.id !== id);

/** Android hands its background task the data as text, and no `data`. */
function asTaskPayload(response: NotificationResponse): object {
  const { notification } = response;
  const { data, ...content } = notification.request.content;
  const request = {
    ...notification.request,
    content: { ...content, dataString: JSON.stringify(data) },
  };
  return { ...response, notification: { ...notification, request } };
}

/** The system's side of notifications: what is pending, what shows, and what a tap does. */
export class NotificationCenter {
  /** Each alert as it appears. */
  readonly shown = new Emitter<PhoneAlert>();

  constructor(private readonly phone: SimulatedPhone) {}

  schedule(alert: PhoneAlert): void {
    const { state, clock } = this.phone;
    if (alert.at <= clock.now()) {
      if (state.os === 'ios') throw new Error('Failed to schedule: the date is not in the future.');
      return this.cancel(alert.id);
    }
    const others = without(state.pending, alert.id);
    if (state.os === 'ios' && others.length >= IOS_PENDING_LIMIT) return;
    if (others.length >= ANDROID_ALARM_LIMIT) {
      throw new Error(`Maximum limit of concurrent alarms ${ANDROID_ALARM_LIMIT} reached`);
    }
    this.phone.change({ pending: [...others, alert].sort((a, b) => a.at - b.at) });
  }

  cancel(id: string): void {
    this.phone.change({ pending: without(this.phone.state.pending, id) });
  }

  dismiss(id: string): void {
    this.phone.change({ tray: without(this.phone.state.tray, id) });
  }

  /** As in Android's settings. */
  switchChannel(id: string, on: boolean): void {
    const { channels } = this.phone.state;
    const importance = on ? IMPORTANCE.HIGH : IMPORTANCE.NONE;
    this.phone.change({ channels: { ...channels, [id]: { ...channels[id], importance } } });
  }

  deliverDue(): void {
    const { pending } = this.phone.state;
    const now = this.phone.clock.now();
    const due = pending.filter(({ at }) => at <= now);
    if (due.length === 0) return;
    this.phone.change({ pending: pending.slice(due.length) });
    for (const alert of due) this.deliver(alert);
  }

  /** In the background this runs none of the app's code. In front, its handler decides. */
  deliver(alert: PhoneAlert): void {
    const { state, process } = this.phone;
    const channelOff = state.channels[alert.channelId ?? '']?.importance === IMPORTANCE.NONE;
    if (state.permissions.notifications !== 'granted' || channelOff) return;
    if (state.app !== 'active') return this.show(alert);
    if (!process?.handler) return;
    this.phone.track(
      process.handler.handleNotification(this.describe(alert)).then((behavior) => {
        if (behavior.shouldShowBanner || behavior.shouldShowList) this.show(alert);
      }),
    );
  }

  buttonsOf({ content }: PhoneAlert): NotificationAction[] {
    return this.phone.state.categories[content.categoryIdentifier ?? ''] ?? [];
  }

  /** Presses a button, by its identifier or title, or else the body. */
  press(id: string, button: string | undefined, times: number): void {
    const { phone } = this;
    const alert = phone.state.tray.find((shown) => shown.id === id);
    if (!alert) throw new Error(`No notification "${id}" is showing`);
    const action = this.buttonsOf(alert).find(
      ({ identifier, buttonTitle }) => button === identifier || button === buttonTitle,
    );
    if (button && !action) throw new Error(`"${alert.title}" has no button "${button}"`);

    const isAndroidButton = phone.state.os === 'android' && action !== undefined;
    const runsTasks = isAndroidButton && phone.state.app !== 'active';
    if (!isAndroidButton) this.dismiss(id);

    const response = {
      actionIdentifier: action?.identifier ?? BODY_TAP,
      notification: this.describe(alert),
    };
    // A tap that starts the app on iOS is only remembered: no listener is there to hear it.
    const unheard = !phone.process && phone.state.os === 'ios' ? 1 : 0;
    const inFront = action?.options?.opensAppToForeground ?? true;
    const process = phone.start(inFront, { lastResponse: response });
    for (let count = 0; count < times; count += 1) {
      if (runsTasks) phone.runTasks(phone.state.notificationTasks, asTaskPayload(response));
      if (count >= unheard) process.responses.emit(response);
    }
  }

  /** As the library reports it. iOS turns a date trigger into an interval, and dates in seconds. */
  describe({ id, at, content, channelId }: PhoneAlert): Notification {
    const ios = this.phone.state.os === 'ios';
    const trigger = ios
      ? { type: 'timeInterval', repeats: false, seconds: (at - this.phone.clock.now()) / 1000 }
      : { type: 'date', repeats: false, value: at, channelId };
    const blank = { title: null, subtitle: null, body: null, categoryIdentifier: null, data: {} };
    return {
      date: ios ? at / 1000 : at,
      request: {
        identifier: id,
        content: {
          ...blank,
          ...content,
          sound: content.sound ? 'default' : null,
        } as NotificationContent,
        trigger: trigger as NotificationTrigger,
      },
    };
  }

  private show(alert: PhoneAlert): void {
    this.phone.change({ tray: [...without(this.phone.state.tray, alert.id), alert] });
    this.shown.emit(alert);
  }
}
