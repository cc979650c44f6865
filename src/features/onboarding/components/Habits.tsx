import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Pills } from '@/components/choices/Pills';
import { LevelTiles, ModeTiles } from '@/components/choices/Tiles';
import type { Settings } from '@/domain/settings';
import { useWords } from '@/stores/hooks';

const EARLY_MINUTES = [0, 5, 10, 15];

interface Props {
  settings: Settings;
  onChange(changes: Partial<Settings>): void;
}

export function Habits({ settings, onChange }: Props): ReactNode {
  const { t } = useWords();
  return (
    <>
      <Card title={t('settings.usualTravel')}>
        <ModeTiles
          value={settings.defaultMode}
          onChange={(defaultMode) => onChange({ defaultMode })}
        />
      </Card>
      <Card title={t('common.gettingReady')}>
        <LevelTiles
          value={settings.defaultLevel}
          onChange={(defaultLevel) => onChange({ defaultLevel })}
        />
      </Card>
      <Card title={t('settings.arriveEarly')}>
        <Pills
          label={t('settings.arriveEarly')}
          options={EARLY_MINUTES}
          value={settings.arriveEarlyMinutes}
          labelOf={(minutes) =>
            minutes === 0 ? t('onboarding.onTheDot') : t('common.minutes', { minutes })
          }
          onPress={(arriveEarlyMinutes) => onChange({ arriveEarlyMinutes })}
        />
      </Card>
    </>
  );
}
