import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { listSources } from '@/api/travel';
import { Card } from '@/components/Card';
import { TitleBar } from '@/components/Headers';
import { SkeletonCard } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import type { StackProps } from '@/navigation/routes';
import { useCore, useWords } from '@/stores/hooks';

export function SourcesScreen({ navigation }: StackProps<'Sources'>): ReactNode {
  const { api } = useCore();
  const { t, name, date } = useWords();
  const sources = useQuery({ queryKey: ['sources'], queryFn: () => listSources(api) });
  return (
    <Screen header={<TitleBar title={t('settings.sources')} onBack={navigation.goBack} />}>
      {sources.isPending && <SkeletonCard />}
      {sources.isError && (
        <Notice
          icon="cloud-off-outline"
          text={t('settings.sourcesOffline')}
          actions={[{ label: t('common.retry'), onPress: sources.refetch }]}
        />
      )}
      {sources.data && (
        <Card list title={t('settings.travelData')}>
          {sources.data.map((dataset, index) => (
            <Row
              key={index}
              title={name(dataset)}
              subtitle={[date(dataset.date, 'withYear'), dataset.credit]
                .filter(Boolean)
                .join(' · ')}
            />
          ))}
        </Card>
      )}
      <Card list title={t('settings.inTheApp')}>
        <Row title={t('calendar.holidays')} subtitle={t('settings.holidayCredit')} />
        <Row title="Pretendard" subtitle={t('settings.fontCredit')} />
      </Card>
    </Screen>
  );
}
