import { type ReactNode, useEffect, useState } from 'react';
import { loadDemoWeek } from '../demo/loadDemoWeek';
import { TEST_LOGINS } from '../providers/logins';
import { Toggle } from '../screen/Toggle';
import type { StackInfo } from '../stack';
import { Action, Row, Section } from './controls';
import type { Simulators } from './phones';

interface Props {
  stack: StackInfo;
  simulators: Simulators;
  secondPhone: boolean;
  onSecondPhone(shown: boolean): void;
}

function DemoWeek({ stack, simulators, onSecondPhone }: Props): ReactNode {
  const [step, setStep] = useState<'idle' | 'waiting' | 'loading'>('idle');
  const [outcome, setOutcome] = useState<string>();
  const withFriend = stack.emulators !== undefined;
  const { a, b } = simulators;

  useEffect(() => {
    if (step !== 'waiting' || !a || (withFriend && !b)) return;
    setStep('loading');
    loadDemoWeek(a, withFriend ? b : undefined)
      .then(
        () => setOutcome('Loaded. Now jump to the next alert.'),
        (error: Error) => setOutcome(`The demo week did not finish loading: ${error.message}`),
      )
      .finally(() => setStep('idle'));
  }, [step, a, b, withFriend]);

  function load(): void {
    if (withFriend) onSecondPhone(true);
    setOutcome(undefined);
    setStep('waiting');
  }

  return (
    <div className="card pitch">
      <p>
        Fills Phone A with a made-up week in Seoul
        {withFriend && ', and links it to a friend on Phone B who is coming to dinner'}.
      </p>
      <Action
        primary
        icon="calendar-star"
        label={step === 'idle' ? 'Load a demo week' : 'Loading…'}
        disabled={step !== 'idle'}
        onClick={load}
      />
      {outcome && <p role="status">{outcome}</p>}
    </div>
  );
}

export function DemoTab(props: Props): ReactNode {
  const { stack, secondPhone, onSecondPhone } = props;
  return (
    <>
      <Section title="Demo week">
        <DemoWeek {...props} />
      </Section>
      <Section
        title="People"
        note="Sign in from the app’s Settings. The simulated Kakao, Naver and Apple pages offer these logins."
      >
        <div className="card">
          <Toggle
            icon="cellphone-link"
            label="Second phone"
            on={secondPhone}
            onChange={onSecondPhone}
          />
          <Row icon="account-key-outline" label="Test logins">
            <span className="value">{TEST_LOGINS.map(({ name }) => name).join(', ')}</span>
          </Row>
        </div>
      </Section>
      <Section
        title="Server"
        note={stack.emulators ? undefined : 'The terminal says why. The app works offline.'}
      >
        <div className="card">
          <Row icon="firebase" label="Firebase emulators">
            <span className={stack.emulators ? 'value good' : 'value bad'}>
              {stack.emulators ? 'Running' : 'Not running'}
            </span>
          </Row>
          <Row icon="database-outline" label="Travel data">
            <span className="value">{stack.region === 'real' ? 'Open data' : 'Sample region'}</span>
          </Row>
        </div>
      </Section>
    </>
  );
}
