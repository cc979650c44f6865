import { type ReactNode, useCallback, useState } from 'react';
import type { Simulator } from '../browser/simulator';
import { Icon } from '../screen/Icon';
import type { StackInfo } from '../stack';
import { Panel } from './Panel';
import { PhoneFrame } from './PhoneFrame';
import { type PhoneId, type Simulators, useSecondPhone } from './phones';
import '../screen/parts.css';
import './studio.css';
import './panel.css';

/** The phones, with the control panel beside them or, in a narrow window, in a drawer. */
export function Studio({ stack }: { stack: StackInfo }): ReactNode {
  const [simulators, setSimulators] = useState<Simulators>({});
  const [secondPhone, setSecondPhone] = useSecondPhone();
  const [chosen, setChosen] = useState<PhoneId>('a');
  const [drawerOpen, setDrawerOpen] = useState(false);
  const attach = useCallback(
    (id: PhoneId, simulator?: Simulator) => setSimulators((all) => ({ ...all, [id]: simulator })),
    [],
  );
  const ids: PhoneId[] = secondPhone ? ['a', 'b'] : ['a'];
  const selected = secondPhone ? chosen : 'a';

  return (
    <div className="studio" data-phones={ids.length} data-drawer-open={drawerOpen}>
      <main className="stage">
        {ids.map((id) => (
          <PhoneFrame key={id} id={id} selected={id === selected} onAttach={attach} />
        ))}
      </main>
      <button
        className="drawer-handle"
        aria-label="Control panel"
        aria-expanded={drawerOpen}
        onClick={() => setDrawerOpen(!drawerOpen)}
      >
        <Icon name={drawerOpen ? 'chevron-right' : 'tune-vertical'} />
      </button>
      <Panel
        stack={stack}
        simulators={simulators}
        selected={selected}
        onSelect={setChosen}
        secondPhone={secondPhone}
        onSecondPhone={setSecondPhone}
      />
    </div>
  );
}
