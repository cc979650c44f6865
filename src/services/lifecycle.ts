import type { NotificationResponse, NotificationTaskPayload } from 'expo-notifications';
import type { Base } from './base';
import { GEOFENCE_TASK, type GeofenceEvent, type Geofences } from './location/geofences';
import type { Permissions } from './permissions';
import type { Planner } from './planner/planner';

const RECOMPUTE_TASK = 'seulseul.recompute';
const BUTTON_TASK = 'seulseul.button';
/** The least that either system allows. Both treat it as a lower bound. */
const WAKE_INTERVAL_MINUTES = 15;

interface Parts {
  planner: Planner;
  permissions: Permissions;
  geofences: Geofences;
  respond(response: NotificationResponse): Promise<void>;
  /** Sends what is queued and picks up friends' edits. */
  exchange(): Promise<void>;
}

/** Does a task with no screen, and waits for all that follows from it. */
type Wake = (task: () => Promise<unknown>) => Promise<void>;

/** Connects every way in which a phone can start or wake the app to the planner's one step. */
export function connectLifecycle(base: Base, parts: Parts): Wake {
  const { planner, permissions, geofences, respond, exchange } = parts;
  const { platform, device, db, track } = base;
  const { taskManager, backgroundTask, notifications } = platform;

  const wake: Wake = async (task) => {
    device.getState().refresh();
    void track(task());
    void track(exchange());
    await base.settled();
  };

  const onPress = (response: NotificationResponse): Promise<void> =>
    wake(() => respond(response).then(() => planner.run()));

  taskManager.defineTask(RECOMPUTE_TASK, async () => {
    await wake(planner.run);
    return backgroundTask.BackgroundTaskResult.Success;
  });
  taskManager.defineTask<NotificationTaskPayload | null>(BUTTON_TASK, async ({ data }) => {
    if (data && 'actionIdentifier' in data) await onPress(data);
  });
  taskManager.defineTask<GeofenceEvent>(GEOFENCE_TASK, async ({ data, error }) => {
    if (!error) await wake(() => geofences.onEvent(data).then(() => planner.run()));
  });
  // iOS never runs a task for a button, and keeps the press that launched the app only here.
  notifications.addNotificationResponseReceivedListener((response) => void onPress(response));
  const launchedBy = notifications.getLastNotificationResponse();
  if (launchedBy) void onPress(launchedBy);

  device.subscribe((next, before) => {
    // The network often comes back in another time zone.
    if (next.online !== before.online) next.refresh();
    if (next.active && !before.active) void track(permissions.refresh());
    if (!next.active || db.state.getState().phase !== 'open') return;
    if (!before.active || next.now !== before.now) void track(planner.run());
  });
  permissions.granted.subscribe((next, before) => {
    const gained = (['notifications', 'backgroundLocation'] as const).some(
      (it) => next[it] && before[it] === false,
    );
    if (gained) void track(planner.run());
  });
  db.onOpen(() => void track(planner.run()));

  void track(db.open());
  void track(permissions.refresh());
  void track(
    backgroundTask.registerTaskAsync(RECOMPUTE_TASK, { minimumInterval: WAKE_INTERVAL_MINUTES }),
  );
  if (platform.os === 'android') void track(notifications.registerTaskAsync(BUTTON_TASK));
  return wake;
}
