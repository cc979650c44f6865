import { type ReactNode, useState } from 'react';
import { clock } from '../browser/world';
import { useChanges } from '../screen/useChanges';
import type { StackInfo } from '../stack';
import { AlertsTab } from './AlertsTab';
import { ClockHeader } from './ClockHeader';
import { Segments } from './controls';
import { DemoTab } from './DemoTab';
import { PHONE_NAMES, type PhoneId, type Simulators } from './phones';
import { PhoneTab } from './PhoneTab';
import { TravelTab } from './TravelTab';

const TABS = { demo: 'Demo', alerts: 'Alerts', phone: 'Phone', travel: 'Travel' };

interface Props {
  stack: StackInfo;
  simulators: Simulators;
  selected: PhoneId;
  onSelect(id: PhoneId): void;
  secondPhone: boolean;
  onSecondPhone(shown: boolean): void;
}

export function Panel({ selected, onSelect, ...props }: Props): ReactNode {
  const { stack, simulators, secondPhone } = props;
  const [tab, setTab] = useState<keyof typeof TABS>('demo');
  useChanges(clock.changes);
  useChanges(simulators.a?.phone.changes);
  useChanges(simulators.b?.phone.changes);
  const simulator = simulators[selected];

  return (
    <aside className="panel" aria-label="Controls">
      <ClockHeader phone={simulator?.phone} />
      <nav>
        {secondPhone && (
          <Segments label="Phone" options={PHONE_NAMES} value={selected} onChange={onSelect} />
        )}
        <Segments label="Topic" options={TABS} value={tab} onChange={setTab} />
      </nav>
      {/* It stays mounted, so that the demo week goes on loading behind the other tabs. */}
      <div className="tab" hidden={tab !== 'demo'}>
        <DemoTab {...props} />
      </div>
      <div className="tab" hidden={tab === 'demo'} key={tab}>
        {!simulator && <p className="empty">The phone is starting.</p>}
        {simulator && tab === 'alerts' && <AlertsTab phone={simulator.phone} />}
        {simulator && tab === 'phone' && <PhoneTab simulator={simulator} />}
        {simulator && tab === 'travel' && <TravelTab phone={simulator.phone} stack={stack} />}
      </div>
    </aside>
  );
}
