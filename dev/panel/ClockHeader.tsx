import { type ReactNode, useState } from 'react';
import { clockText, DAY, dayOf, HOUR, instantAt, MINUTE, SEOUL } from '@/domain/time';
import { clock } from '../browser/world';
import type { SimulatedPhone } from '../phone/phone';
import { dateText } from '../screen/dateText';
import { Action } from './controls';

const STEPS = { '+5 min': 5 * MINUTE, '+30 min': 30 * MINUTE, '+1 hour': HOUR, '+1 day': DAY };

function ClockForm({ zone, onDone }: { zone: string; onDone(): void }): ReactNode {
  const [shown] = useState(() => `${dayOf(clock.now(), zone)}T${clockText(clock.now(), zone)}`);
  function submit(form: FormData): void {
    const [day, hour, minute] = String(form.get('time')).split(/[T:]/);
    clock.set(instantAt(day, Number(hour) * 60 + Number(minute), zone));
    onDone();
  }
  return (
    <form className="actions" action={submit}>
      <input
        name="time"
        type="datetime-local"
        aria-label="Date and time"
        defaultValue={shown}
        min="2020-01-01T00:00"
        max="2039-12-31T23:59"
        required
      />
      <button className="action">Go</button>
    </form>
  );
}

export function ClockHeader({ phone }: { phone?: SimulatedPhone }): ReactNode {
  const [setting, setSetting] = useState(false);
  const zone = phone?.state.zone ?? SEOUL;
  const next = phone?.state.pending[0];
  const now = clock.now();
  return (
    <header className="clock">
      <h1>Simulated clock · {zone.split('/')[1].replace('_', ' ')}</h1>
      <div className="clock-face">
        <p role="timer">
          <strong>{clockText(now, zone)}</strong> {dateText(now, zone)}
        </p>
        <Action
          label={clock.running ? 'Pause' : 'Run'}
          onClick={() => clock.set(clock.now(), !clock.running)}
        />
        <Action label="Set" onClick={() => setSetting(!setting)} />
      </div>
      {setting ? (
        <ClockForm zone={zone} onDone={() => setSetting(false)} />
      ) : (
        <div className="actions">
          {Object.entries(STEPS).map(([label, step]) => (
            <Action key={label} label={label} onClick={() => clock.advance(step)} />
          ))}
        </div>
      )}
      <Action
        primary
        icon="skip-next"
        label={next ? `Jump to next alert · ${clockText(next.at, zone)}` : 'No alert to jump to'}
        disabled={!next}
        onClick={() => next && clock.set(next.at)}
      />
    </header>
  );
}
