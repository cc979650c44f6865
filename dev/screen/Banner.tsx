import { type ReactNode, useEffect, useState } from 'react';
import type { SimulatedPhone } from '../phone/phone';
import type { PhoneAlert } from '../phone/state';
import { NotificationCard } from './NotificationCard';

/** The newest alert drops in over the app for a few seconds, and stays while pointed at. */
export function Banner({ phone }: { phone: SimulatedPhone }): ReactNode {
  const [alert, setAlert] = useState<PhoneAlert>();
  useEffect(
    () => phone.notifications.shown.on((shown) => phone.state.app === 'active' && setAlert(shown)),
    [phone],
  );
  if (!alert || phone.state.app !== 'active' || !phone.state.tray.includes(alert)) return null;
  return (
    <div key={alert.id} className="banner" role="status" onAnimationEnd={() => setAlert(undefined)}>
      <NotificationCard phone={phone} alert={alert} />
    </div>
  );
}
