import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { LEVEL_ICONS } from '@/components/Icon';
import { Row } from '@/components/Row';
import { LEVELS, MAX_PREP_MINUTES } from '@/domain/appointment';
import { useCore, useSettings, useWords } from '@/stores/hooks';
import { useChangeSettings } from '../hooks/useChangeSettings';
import { LevelPicker } from './LevelPicker';
import { MinutesRow } from './MinutesRow';

export function LevelsCard(): ReactNode {
  const { navigate } = useNavigation();
  const { settings, track } = useCore();
  const { t } = useWords();
  const { defaultLevel, levelMinutes } = useSettings();
  const change = useChangeSettings();
  return (
    <Card list title={t('common.gettingReady')}>
      <Row icon="hanger" title={t('settings.defaultLevel')}>
        <LevelPicker
          label={t('settings.defaultLevel')}
          value={defaultLevel}
          onChange={(level) => change({ defaultLevel: level })}
        />
      </Row>
      {LEVELS.map((level) => (
        <MinutesRow
          key={level}
          icon={LEVEL_ICONS[level]}
          label={t(`common.level.${level}`)}
          value={levelMinutes[level]}
          max={MAX_PREP_MINUTES}
          onChange={(minutes) => track(settings.setLevelMinutes(level, minutes))}
        />
      ))}
      <Row icon="chart-bar" title={t('pace.title')} onPress={() => navigate('Pace')} />
    </Card>
  );
}
