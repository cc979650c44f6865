import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { TitleBar } from '@/components/Headers';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { StackProps } from '@/navigation/routes';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { PaceChart } from '../components/PaceChart';
import { PaceProposal } from '../components/PaceProposal';
import { usePace } from '../hooks/usePace';

export function PaceScreen({ navigation }: StackProps<'Pace'>): ReactNode {
  const { t } = useWords();
  const { accent } = usePalette();
  const { samples, proposal, onTime, arrivals } = usePace();
  return (
    <Screen header={<TitleBar title={t('pace.title')} onBack={navigation.goBack} />}>
      {proposal && <PaceProposal proposal={proposal} />}
      {arrivals > 0 && (
        <Card
          title={t('pace.onTime')}
          accessory={
            <Text
              variant="display"
              color={accent.text}
            >{`${Math.round((100 * onTime) / arrivals)}%`}</Text>
          }
        >
          <Text muted>{t('pace.onTimeText', { onTime, arrivals })}</Text>
        </Card>
      )}
      {samples.length > 0 ? (
        <Card title={t('pace.chart')}>
          <PaceChart samples={samples} />
        </Card>
      ) : (
        <EmptyState icon="timer-sand" title={t('pace.emptyTitle')} text={t('pace.emptyText')} />
      )}
      <Text variant="caption" muted center>
        {t('pace.privacy')}
      </Text>
    </Screen>
  );
}
