import type { ReactNode } from 'react';
import type { WidgetColors } from '@/services/widget/entries';
import type { SimulatedPhone } from '../phone/phone';

/** The entry that the app gave the phone's widget, drawn as HTML. */
export function Widget({ phone }: { phone: SimulatedPhone }): ReactNode {
  const entry = phone.widget;
  if (!entry) return <div className="widget blank">The app has not drawn its widget yet.</div>;
  const color = (name: keyof WidgetColors): string =>
    `light-dark(${entry.light[name]}, ${entry.dark[name]})`;
  return (
    <button
      className="widget"
      style={{ background: color('background'), color: color('text') }}
      onClick={() => phone.openUrl(entry.link)}
    >
      <small style={{ color: color('muted') }}>{entry.heading}</small>
      <strong>{entry.title}</strong>
      <span className="widget-times">
        {entry.times.map(({ label, time }) => (
          <span key={label} style={{ background: color('accentSoft'), color: color('accent') }}>
            <small>{label}</small>
            <strong>{time}</strong>
          </span>
        ))}
      </span>
    </button>
  );
}
