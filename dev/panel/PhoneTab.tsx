import type { ReactNode } from 'react';
import type { Simulator } from '../browser/simulator';
import { PERMISSIONS } from '../screen/SystemSettings';
import { Toggle } from '../screen/Toggle';
import { Action, Row, Section, SegmentsRow, SelectRow } from './controls';

const APP_STATES = {
  active: 'Open',
  background: 'Running in the background',
  killed: 'Not running',
  stopped: 'Force-stopped',
};
const ZONES = {
  'Asia/Seoul': 'Seoul',
  'Asia/Bangkok': 'Bangkok',
  'Europe/London': 'London',
  'America/New_York': 'New York',
  'America/Los_Angeles': 'Los Angeles',
  'Australia/Sydney': 'Sydney',
};

function AppSection({ simulator }: { simulator: Simulator }): ReactNode {
  const { phone } = simulator;
  const { app, airplane, backgroundRefresh } = phone.state;
  function reinstall(): void {
    if (confirm('Erase everything the app keeps on this phone?')) void simulator.reinstall();
  }
  return (
    <Section title="The app" note="A wake-up runs the background task, with no screen.">
      <div className="card">
        <Row icon="application-outline" label={APP_STATES[app]}>
          {app === 'active' ? (
            <Action label="Home screen" onClick={() => phone.leave()} />
          ) : (
            <Action primary label="Open the app" onClick={() => phone.open()} />
          )}
        </Row>
        <div className="row actions">
          <Action label="Kill" disabled={!phone.process} onClick={() => phone.kill()} />
          <Action
            label="Wake"
            disabled={airplane || !backgroundRefresh || app === 'stopped'}
            onClick={() => phone.wake()}
          />
          <Action label="Force-stop" onClick={() => phone.forceStop()} />
          <Action label="Reboot" onClick={() => phone.reboot()} />
          <Action label="Reinstall" onClick={reinstall} />
        </div>
      </div>
    </Section>
  );
}

export function PhoneTab({ simulator }: { simulator: Simulator }): ReactNode {
  const { phone } = simulator;
  const { airplane, os, language, fontScale, zone, permissions } = phone.state;
  return (
    <>
      <AppSection simulator={simulator} />
      <Section title="The phone">
        <div className="card">
          <Toggle
            icon="airplane"
            label="Airplane mode"
            on={airplane}
            onChange={(on) => phone.setAirplane(on)}
          />
          <SegmentsRow
            icon="cellphone"
            label="System"
            options={{ ios: 'iOS', android: 'Android' }}
            value={os}
            onChange={(chosen) => simulator.setSystem(chosen)}
          />
          <SegmentsRow<string>
            icon="translate"
            label="Language"
            options={{ ko: '한국어', en: 'English' }}
            value={language}
            onChange={(chosen) => simulator.setDisplay({ language: chosen })}
          />
          <SegmentsRow<string>
            icon="format-size"
            label="Text size"
            options={{ 100: '100%', 150: '150%', 200: '200%' }}
            value={String(fontScale * 100)}
            onChange={(percent) => simulator.setDisplay({ fontScale: Number(percent) / 100 })}
          />
          <SelectRow
            icon="earth"
            label="Time zone"
            options={ZONES}
            value={zone}
            onChange={(chosen) => phone.setZone(chosen)}
          />
        </div>
      </Section>
      <Section title="Permissions">
        <div className="card">
          {PERMISSIONS.map(({ name, label, icon }) => (
            <SegmentsRow
              key={name}
              icon={icon}
              label={label}
              options={{ undetermined: 'Ask', granted: 'On', denied: 'Off' }}
              value={permissions[name]}
              onChange={(value) => simulator.changePermission(name, value)}
            />
          ))}
        </div>
      </Section>
    </>
  );
}
