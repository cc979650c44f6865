import type { ReactNode } from 'react';
import { clockText } from '@/domain/time';
import type { SimulatedPhone } from '../phone/phone';
import type { PhoneAlert } from '../phone/state';
import { AppIcon } from './AppIcon';
import { Icon } from './Icon';

interface Props {
  phone: SimulatedPhone;
  alert: PhoneAlert;
}

export function NotificationCard({ phone, alert }: Props): ReactNode {
  const buttons = phone.notifications.buttonsOf(alert);
  return (
    <article className="notification" aria-label={alert.title}>
      <button className="notification-body" onClick={() => phone.tap(alert.id)}>
        <AppIcon size={34} />
        <span>
          <strong>{alert.title}</strong>
          {alert.body}
        </span>
        <time>{clockText(alert.at, phone.state.zone)}</time>
      </button>
      <button
        className="notification-dismiss"
        aria-label="Dismiss"
        onClick={() => phone.notifications.dismiss(alert.id)}
      >
        <Icon name="close" size={14} />
      </button>
      {buttons.length > 0 && (
        <div className="notification-buttons">
          {buttons.map(({ identifier, buttonTitle }) => (
            <button key={identifier} onClick={() => phone.press(alert.id, identifier)}>
              {buttonTitle}
            </button>
          ))}
        </div>
      )}
    </article>
  );
}

/** What the phone is showing, newest first. */
export function Tray({ phone }: { phone: SimulatedPhone }): ReactNode {
  return (
    <div className="tray">
      {phone.state.tray.toReversed().map((alert) => (
        <NotificationCard key={alert.id} phone={phone} alert={alert} />
      ))}
    </div>
  );
}
