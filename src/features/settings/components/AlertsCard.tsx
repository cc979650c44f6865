import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Row, SwitchRow } from '@/components/Row';
import { useSettings, useWords } from '@/stores/hooks';
import { useChangeSettings } from '../hooks/useChangeSettings';
import { AutoStatusRow } from './AutoStatusRow';

export function AlertsCard(): ReactNode {
  const { navigate } = useNavigation();
  const { t } = useWords();
  const settings = useSettings();
  const change = useChangeSettings();
  return (
    <Card list title={t('settings.alerts')}>
      <SwitchRow
        icon="weather-night"
        title={t('settings.night')}
        subtitle={t('settings.nightHint')}
        value={settings.nightReminder}
        onChange={(nightReminder) => change({ nightReminder })}
      />
      <SwitchRow
        icon="bell-plus-outline"
        title={t('settings.remindAgain')}
        subtitle={t('settings.remindAgainHint')}
        value={settings.remindAgain}
        onChange={(remindAgain) => change({ remindAgain })}
      />
      <AutoStatusRow />
      <Row
        icon="bell-check-outline"
        title={t('settings.check.title')}
        onPress={() => navigate('AlertCheck')}
      />
    </Card>
  );
}
