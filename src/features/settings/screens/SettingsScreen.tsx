import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { LargeTitle } from '@/components/Headers';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { AccountCard } from '@/features/account';
import { ImportCard } from '@/features/importing';
import { useCore, useWords } from '@/stores/hooks';
import { AlertsCard } from '../components/AlertsCard';
import { LevelsCard } from '../components/LevelsCard';
import { LookCard } from '../components/LookCard';
import { TravelDefaultsCard } from '../components/TravelDefaultsCard';

export function SettingsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { platform } = useCore();
  const { t } = useWords();
  return (
    <Screen header={<LargeTitle title={t('common.tab.Settings')} />}>
      <TravelDefaultsCard />
      <LevelsCard />
      <AlertsCard />
      <LookCard />
      <ImportCard />
      <AccountCard />
      <Card list>
        <Row
          icon="database-outline"
          title={t('settings.sources')}
          onPress={() => navigate('Sources')}
        />
        <Row icon="information-outline" title={t('settings.version')} value={platform.appVersion} />
      </Card>
    </Screen>
  );
}
