import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ModeTiles } from '@/components/choices/Tiles';
import { Row, RowGroup } from '@/components/Row';
import { MAX_ARRIVE_EARLY_MINUTES } from '@/domain/settings';
import { PlacePicker } from '@/features/places';
import { useSettings, useWords } from '@/stores/hooks';
import { useChangeSettings } from '../hooks/useChangeSettings';
import { MinutesRow } from './MinutesRow';

export function TravelDefaultsCard(): ReactNode {
  const { t, name } = useWords();
  const { home, defaultMode, arriveEarlyMinutes } = useSettings();
  const change = useChangeSettings();
  const [isPicking, setPicking] = useState(false);
  return (
    <Card title={t('settings.usualTravel')}>
      <ModeTiles value={defaultMode} onChange={(mode) => change({ defaultMode: mode })} />
      <RowGroup>
        <Row
          icon="home-outline"
          title={t('common.home')}
          value={home ? name(home) : undefined}
          onPress={() => setPicking(true)}
        />
        <MinutesRow
          icon="clock-fast"
          label={t('settings.arriveEarly')}
          value={arriveEarlyMinutes}
          max={MAX_ARRIVE_EARLY_MINUTES}
          onChange={(minutes) => change({ arriveEarlyMinutes: minutes })}
        />
      </RowGroup>
      {isPicking && (
        <PlacePicker
          title={t('onboarding.home.title')}
          onPick={(place) => change({ home: place })}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
