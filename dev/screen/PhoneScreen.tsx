import { memo, type ReactNode, useState } from 'react';
import App from '../../App';
import type { Simulator } from '../browser/simulator';
import { Banner } from './Banner';
import { HomeScreen } from './HomeScreen';
import { PromptDialog } from './PromptDialog';
import { StatusBar } from './StatusBar';
import { SystemSettings } from './SystemSettings';
import { useChanges } from './useChanges';
import './parts.css';
import './screen.css';

const RunningApp = memo(App);

interface Props {
  simulator: Simulator;
  banners: boolean;
}

/** The app, under the parts that a phone's system draws. */
export function PhoneScreen({ simulator, banners }: Props): ReactNode {
  const { phone, person } = simulator;
  useChanges(phone.changes);
  useChanges(phone.clock.changes);
  useChanges(person.changes);

  const inFront = phone.state.app === 'active';
  // A process that the system woke has no screen until the user opens it.
  const [hasScreen, setHasScreen] = useState(inFront);
  if (inFront && !hasScreen) setHasScreen(true);
  const [prompt] = person.prompts;

  return (
    <>
      <div className="app" inert={!inFront || prompt !== undefined}>
        {hasScreen && phone.app && <RunningApp core={phone.app} />}
      </div>
      <div className={`system ${phone.state.os}`}>
        {!inFront &&
          (person.inSettings ? (
            <SystemSettings simulator={simulator} />
          ) : (
            <HomeScreen simulator={simulator} />
          ))}
        {prompt && <PromptDialog prompt={prompt} />}
        {banners && <Banner phone={phone} />}
        <StatusBar phone={phone} />
        <button
          className="home-bar"
          aria-label="Exit app"
          onClick={() => {
            person.showSettings(false);
            phone.leave();
          }}
        />
      </div>
    </>
  );
}
