import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { RowGroup, SwitchRow } from '@/components/Row';
import { Text } from '@/components/Text';
import { minutesBetween } from '@/domain/late';
import { firstRide, lastTrainLeaveAt, type Plan } from '@/domain/plan';
import { RideRow } from '@/features/trip';
import { useCore, useWords } from '@/stores/hooks';
import { useAnswersFor } from '@/stores/planHooks';

export function LastTrainCard({ plan }: { plan: Plan }): ReactNode {
  const { appointments, track } = useCore();
  const { t, clock, duration } = useWords();
  const { lastTrain, occurrence } = plan;
  const isWaiting = useAnswersFor([lastTrain?.trip]);
  const ride = firstRide(lastTrain?.route);
  const leaveAt = lastTrainLeaveAt(plan);
  // Home is a walk away, or beyond the timetables.
  if (!lastTrain || (lastTrain.route && !ride)) return null;

  return (
    <Card title={t('detail.lastTrain')}>
      {leaveAt ? (
        <Text variant="title">{t('alerts.leaveBy', { time: clock(leaveAt) })}</Text>
      ) : isWaiting(lastTrain.trip) ? (
        <Skeleton width="55%" height={29} />
      ) : (
        <Text muted>{t('detail.lastTrainUnknown')}</Text>
      )}
      {!!leaveAt && leaveAt < occurrence.end && (
        <Notice
          tone="danger"
          icon="alert"
          text={t('detail.endsAfterLastTrain', {
            time: clock(occurrence.end),
            duration: duration(minutesBetween(leaveAt, occurrence.end)),
          })}
        />
      )}
      <RowGroup>
        {ride && <RideRow ride={ride} />}
        <SwitchRow
          icon="bell-outline"
          title={t('detail.lastTrainAlert')}
          value={occurrence.choices.lastTrainAlert}
          onChange={(lastTrainAlert) =>
            track(appointments.choose(occurrence, { lastTrainAlert }, 'all'))
          }
        />
      </RowGroup>
    </Card>
  );
}
