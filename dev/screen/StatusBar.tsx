import type { ReactNode } from 'react';
import { clockText } from '@/domain/time';
import type { SimulatedPhone } from '../phone/phone';
import { Icon } from './Icon';

export function StatusBar({ phone }: { phone: SimulatedPhone }): ReactNode {
  const { zone, airplane, tray } = phone.state;
  // The time is drawn by CSS, so that a test looking for a time in the app never finds this one.
  const bar = (
    <div className="status-bar" aria-hidden>
      <span data-time={clockText(phone.clock.now(), zone)}>
        {tray.length > 0 && <Icon name="bell" size={13} />}
      </span>
      <span>
        {!airplane && <Icon name="signal-cellular-3" size={16} />}
        <Icon name={airplane ? 'airplane' : 'wifi'} size={17} />
        <Icon name="battery" size={17} />
      </span>
    </div>
  );
  // The first inverts whatever the app draws behind it, and the second takes out the colour.
  return (
    <>
      {bar}
      {bar}
    </>
  );
}
