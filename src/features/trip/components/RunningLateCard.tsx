import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { MODE_ICONS } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { fasterDeparture, leavingAt, type Departure } from '@/domain/late';
import type { NextStep } from '@/domain/nextStep';
import { firstRide } from '@/domain/plan';
import { MODES } from '@/domain/travel';
import { useCore, useNow, useWords } from '@/stores/hooks';
import { useAnswersFor } from '@/stores/planHooks';
import { useArrival } from '../hooks/useArrival';
import { RideRow } from './RideRow';

const isEstimate = ({ route }: Departure): boolean => !route || route.basis === 'distance';

function promiseOf(other: Departure): 'mayBeSooner' | 'wouldMakeIt' | 'wouldBeSooner' {
  if (isEstimate(other)) return 'mayBeSooner';
  return other.minutesLate === 0 ? 'wouldMakeIt' : 'wouldBeSooner';
}

/** Once it is time to go: the next train, the new arrival, and what else would make it. */
export function RunningLateCard({ step }: { step: NextStep }): ReactNode {
  const { appointments, statuses, routes, platform, track } = useCore();
  const { t, clock, duration } = useWords();
  const answers = useStore(routes.answers);
  const now = useNow();
  const arrival = useArrival(step);
  const { plan, phase } = step;
  const canSwitch = phase === 'leave' && !!arrival?.minutesLate;
  const others = canSwitch ? MODES.map((mode) => leavingAt(plan, now, mode)) : [];
  const isWaiting = useAnswersFor(others);
  if (!arrival) return null;

  const { arriveAt, minutesLate, route } = arrival;
  const ride = firstRide(route);
  const faster =
    canSwitch && !others.some(isWaiting) ? fasterDeparture(plan, answers, now) : undefined;
  const message = t('trip.message', { time: clock(arriveAt) });

  async function share(): Promise<void> {
    await statuses.announceArrival(plan, arriveAt);
    await platform.share.share({ message });
  }

  return (
    <Card
      title={t(phase === 'moving' ? 'common.status.moving' : 'trip.ifYouLeaveNow')}
      accessory={
        minutesLate > 0 ? (
          <Chip
            tone="danger"
            icon="clock-alert"
            label={t('trip.late', { duration: duration(minutesLate) })}
          />
        ) : (
          <Chip tone="success" icon="check" label={t('trip.onTime')} />
        )
      }
    >
      <Text variant="title">
        {t(isEstimate(arrival) ? 'trip.arrivingEstimate' : 'trip.arriving', {
          time: clock(arriveAt),
        })}
      </Text>
      {ride && <RideRow ride={ride} />}
      {route?.caveat === 'noService' && <Text muted>{t('common.noTrain')}</Text>}
      {faster && (
        <Notice
          tone="accent"
          icon={MODE_ICONS[faster.mode]}
          title={t(`trip.${promiseOf(faster)}`, {
            way: t(`trip.way.${faster.mode}`),
          })}
          text={t(isEstimate(faster) ? 'trip.arrivingEstimate' : 'trip.arriving', {
            time: clock(faster.arriveAt),
          })}
          actions={[
            {
              label: t('trip.switch'),
              onPress: () =>
                track(appointments.choose(plan.occurrence, { mode: faster.mode }, 'this')),
            },
          ]}
        />
      )}
      {minutesLate > 0 && arriveAt > now && (
        <Button
          kind="soft"
          icon="send"
          label={t('trip.share', { message })}
          onPress={() => track(share())}
        />
      )}
    </Card>
  );
}
