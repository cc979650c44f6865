import type { PermissionResponse } from 'expo';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { CHANNELS } from './alerts/channels';
import type { Tray } from './alerts/tray';
import type { Base } from './base';

export type Permission = 'notifications' | 'location' | 'backgroundLocation';

export interface Permissions {
  /** Undefined until the phone has said. */
  granted: StoreApi<Partial<Record<Permission, boolean>>>;
  refresh(): Promise<void>;
  /** Shows the system's prompt if it still can. */
  request(permission: Permission): Promise<boolean>;
  /** Like `request`, but opens the system's settings when only they can grant it. */
  fix(permission: Permission): Promise<boolean>;
}

type Ask = () => Promise<PermissionResponse>;

export function createPermissions({ platform }: Base, tray: Tray): Permissions {
  const { notifications, location, linking } = platform;
  const granted = createStore<Partial<Record<Permission, boolean>>>(() => ({}));

  /** Android lets the trips' channel be switched off alone, which stops their alerts just as well. */
  async function readNotifications(): Promise<PermissionResponse> {
    const response = await notifications.getPermissionsAsync();
    if (!response.granted || platform.os !== 'android') return response;
    const channel = await notifications.getNotificationChannelAsync(CHANNELS.trips);
    const isOff = channel?.importance === notifications.AndroidImportance.NONE;
    return isOff ? { ...response, granted: false, canAskAgain: false } : response;
  }

  const system: Record<Permission, { read: Ask; prompt: Ask }> = {
    notifications: {
      read: readNotifications,
      prompt: () => tray.prepare().then(() => notifications.requestPermissionsAsync()),
    },
    location: {
      read: () => location.getForegroundPermissionsAsync(),
      prompt: () => location.requestForegroundPermissionsAsync(),
    },
    backgroundLocation: {
      read: () => location.getBackgroundPermissionsAsync(),
      prompt: () => location.requestBackgroundPermissionsAsync(),
    },
  };

  async function ask(permission: Permission, how: 'read' | 'prompt'): Promise<PermissionResponse> {
    const response = await system[permission][how]();
    granted.setState({ [permission]: response.granted });
    return response;
  }

  const request: Permissions['request'] = async (permission) =>
    (await ask(permission, 'prompt')).granted;
  return {
    granted,
    request,
    async refresh() {
      await Promise.all((Object.keys(system) as Permission[]).map((it) => ask(it, 'read')));
    },
    async fix(permission) {
      const current = await ask(permission, 'read');
      if (current.granted || current.canAskAgain) return request(permission);
      await linking.openSettings();
      return false;
    },
  };
}
