import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TitleBar } from '@/components/Headers';
import { Notice } from '@/components/Notice';
import { CaveatNotice, ConflictNotice, OriginQuestion } from '@/components/PlanNotices';
import { Screen } from '@/components/Screen';
import { isAttending } from '@/domain/appointment';
import { Participants, ShareSheet } from '@/features/sharing';
import {
  LateStartNotice,
  RunningLateCard,
  StatusButton,
  useLateStart,
  useStep,
} from '@/features/trip';
import type { StackProps } from '@/navigation/routes';
import { useWords } from '@/stores/hooks';
import { useAnswersFor, usePlan } from '@/stores/planHooks';
import { DetailHeader } from '../components/DetailHeader';
import { DirectionsButton } from '../components/DirectionsButton';
import { LastTrainCard } from '../components/LastTrainCard';
import { PlanCard } from '../components/PlanCard';
import { RouteCard } from '../components/RouteCard';
import { StatusCard } from '../components/StatusCard';

export function DetailScreen({ route, navigation }: StackProps<'Detail'>): ReactNode {
  const { t } = useWords();
  const plan = usePlan(route.params.occurrenceId);
  const step = useStep(plan);
  const lateStart = useLateStart(step);
  const [isSharing, setSharing] = useState(false);
  useAnswersFor([plan?.trip]);

  if (!plan || !isAttending(plan.occurrence.appointment)) {
    return (
      <Screen header={<TitleBar title={t('detail.appointment')} onBack={navigation.goBack} />}>
        <EmptyState
          icon="calendar-remove-outline"
          tone="neutral"
          title={t('detail.goneTitle')}
          text={t('detail.goneText')}
        >
          <Button
            kind="soft"
            label={t('today.backToToday')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const { occurrence } = plan;
  const { typedTravel, startFrom } = occurrence.choices;
  return (
    <>
      <Screen
        hero={<DetailHeader occurrence={occurrence} onShare={() => setSharing(true)} />}
        footer={
          <>
            <DirectionsButton plan={plan} />
            <StatusButton plan={plan} />
          </>
        }
      >
        <ConflictNotice plan={plan} />
        {plan.longGap && !startFrom && <OriginQuestion plan={plan} />}
        {typedTravel && plan.source !== 'typed' && (
          <Notice icon="pencil-off-outline" text={t('editor.typedCleared')} />
        )}
        <CaveatNotice plan={plan} />
        {lateStart && <LateStartNotice {...lateStart} />}
        {step && <RunningLateCard step={step} />}
        <PlanCard plan={plan} />
        <Participants
          occurrence={occurrence}
          onInvite={() => setSharing(true)}
          onLeft={navigation.goBack}
        />
        <LastTrainCard plan={plan} />
        <RouteCard plan={plan} />
        <StatusCard plan={plan} />
      </Screen>
      <ShareSheet occurrence={occurrence} visible={isSharing} onClose={() => setSharing(false)} />
    </>
  );
}
