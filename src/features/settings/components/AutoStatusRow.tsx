import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { SwitchRow } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useCore, useSettings, useWords } from '@/stores/hooks';

/** Explains what background location is for before the system asks for it. */
export function AutoStatusSheet({ onClose }: { onClose(): void }): ReactNode {
  const { permissions, settings, track } = useCore();
  const { t } = useWords();

  async function optIn(): Promise<void> {
    onClose();
    await settings.change({ autoStatus: true });
    if (await permissions.fix('location')) await permissions.fix('backgroundLocation');
  }

  return (
    <Sheet title={t('settings.autoStatus')} text={t('settings.autoStatusWhy')} onClose={onClose}>
      <Button label={t('settings.autoStatusAgree')} onPress={() => track(optIn())} />
      <Button kind="secondary" label={t('onboarding.notNow')} onPress={onClose} />
    </Sheet>
  );
}

export function AutoStatusRow(): ReactNode {
  const { permissions, settings, track } = useCore();
  const { t } = useWords();
  const { autoStatus } = useSettings();
  const isAllowed = useStore(permissions.granted, ({ backgroundLocation }) => !!backgroundLocation);
  const [isExplaining, setExplaining] = useState(false);
  return (
    <>
      <SwitchRow
        icon="map-marker-radius-outline"
        title={t('settings.autoStatus')}
        subtitle={t(
          autoStatus && !isAllowed ? 'settings.autoStatusBlocked' : 'settings.autoStatusHint',
        )}
        value={autoStatus && isAllowed}
        onChange={(isOn) =>
          isOn ? setExplaining(true) : track(settings.change({ autoStatus: false }))
        }
      />
      {isExplaining && <AutoStatusSheet onClose={() => setExplaining(false)} />}
    </>
  );
}
