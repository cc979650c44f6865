import type { ReactNode } from 'react';
import { clockText } from '@/domain/time';
import type { SimulatedPhone } from '../phone/phone';
import { dateText } from '../screen/dateText';
import { Tray } from '../screen/NotificationCard';
import { Widget } from '../screen/Widget';
import { Action, Section } from './controls';

export function AlertsTab({ phone }: { phone: SimulatedPhone }): ReactNode {
  const { os, zone, tray, pending, permissions } = phone.state;
  const emptyTray =
    permissions.notifications === 'granted'
      ? 'Nothing is showing. Move the clock on to deliver an alert.'
      : 'Nothing can show until the app is allowed to send notifications.';
  return (
    <>
      <Section title="Notification tray">
        {tray.length > 0 ? <Tray phone={phone} /> : <p className="empty">{emptyTray}</p>}
      </Section>
      <Section title="Widget">
        <Widget phone={phone} />
        {os === 'android' && (
          <Action icon="refresh" label="Refresh the widget" onClick={() => phone.refreshWidget()} />
        )}
      </Section>
      <Section title={`Pending alerts · ${pending.length}`}>
        {pending.length === 0 ? (
          <p className="empty">Add an appointment, and its alerts appear here.</p>
        ) : (
          <ol className="card">
            {pending.map(({ id, at, title, body }) => (
              <li key={id} className="row pending">
                <time>
                  <strong>{clockText(at, zone)}</strong>
                  <small>{dateText(at, zone, 'EEE d')}</small>
                </time>
                <span className="row-label">
                  {title}
                  <small>{body}</small>
                </span>
              </li>
            ))}
          </ol>
        )}
      </Section>
    </>
  );
}
