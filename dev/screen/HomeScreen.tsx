import type { ReactNode } from 'react';
import { clockText } from '@/domain/time';
import type { Simulator } from '../browser/simulator';
import { AppIcon } from './AppIcon';
import { dateText } from './dateText';
import { Icon } from './Icon';
import { Tray } from './NotificationCard';
import { Widget } from './Widget';

export function HomeScreen({ simulator }: { simulator: Simulator }): ReactNode {
  const { phone, person } = simulator;
  const now = phone.clock.now();
  return (
    <div className="home-screen">
      <header>
        {dateText(now, phone.state.zone, 'EEEE d MMMM')}
        <time>{clockText(now, phone.state.zone)}</time>
      </header>
      <Widget phone={phone} />
      <Tray phone={phone} />
      <nav>
        <button onClick={() => phone.open()}>
          <AppIcon size={60} />
          Seulseul
        </button>
        <button onClick={() => person.showSettings(true)}>
          <span className="settings-icon">
            <Icon name="cog" size={38} />
          </span>
          Settings
        </button>
      </nav>
    </div>
  );
}
