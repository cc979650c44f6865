import type { ReactNode } from 'react';
import type { Simulator } from '../browser/simulator';
import { IMPORTANCE } from '../phone/notificationCenter';
import type { PermissionName } from '../phone/state';
import { Icon, type IconName } from './Icon';
import { Toggle } from './Toggle';

export const PERMISSIONS: { name: PermissionName; label: string; icon: IconName }[] = [
  { name: 'notifications', label: 'Notifications', icon: 'bell-outline' },
  { name: 'location', label: 'Location', icon: 'map-marker-outline' },
  { name: 'backgroundLocation', label: 'Location when closed', icon: 'map-marker-radius-outline' },
  { name: 'calendar', label: 'Calendars', icon: 'calendar-outline' },
];

/** The app's page in the phone's own settings. */
export function SystemSettings({ simulator }: { simulator: Simulator }): ReactNode {
  const { phone } = simulator;
  const { permissions, backgroundRefresh } = phone.state;
  const channels = Object.values(phone.state.channels);
  return (
    <section className="system-settings" aria-label="System settings">
      <button className="back" onClick={() => phone.open()}>
        <Icon name="chevron-left" size={24} />
        Back to Seulseul
      </button>
      <h1>Settings</h1>
      <h2>Allow Seulseul to use</h2>
      <div className="card">
        {PERMISSIONS.map(({ name, label, icon }) => (
          <Toggle
            key={name}
            icon={icon}
            label={label}
            on={permissions[name] === 'granted'}
            onChange={(on) => phone.setPermission(name, on ? 'granted' : 'denied')}
          />
        ))}
        <Toggle
          icon="autorenew"
          label="Background refresh"
          on={backgroundRefresh}
          onChange={(on) => phone.change({ backgroundRefresh: on })}
        />
      </div>
      {channels.length > 0 && (
        <>
          <h2>Notification channels</h2>
          <div className="card">
            {channels.map(({ id, name, importance }) => (
              <Toggle
                key={id}
                icon="bell-ring-outline"
                label={name ?? id}
                on={importance !== IMPORTANCE.NONE}
                onChange={(on) => phone.notifications.switchChannel(id, on)}
              />
            ))}
          </div>
        </>
      )}
    </section>
  );
}
