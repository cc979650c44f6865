import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { useCore, useSettings, useWords } from '@/stores/hooks';
import type { LateStart } from '../hooks/useLateStart';

export function LateStartNotice({ plan, minutesLeft, level }: LateStart): ReactNode {
  const { appointments, statuses, plans, track } = useCore();
  const { levelMinutes } = useSettings();
  const { t, duration } = useWords();

  async function startAtThatLevel(): Promise<void> {
    await appointments.choose(plan.occurrence, { level, prepMinutes: null }, 'this');
    const shortened = await plans.find(plan.occurrence.id);
    if (shortened) await statuses.advance(shortened, 'preparing');
  }

  const fitting = level && {
    level: t(`common.level.${level}`),
    duration: duration(levelMinutes[level]),
  };
  return (
    <Notice
      tone="warning"
      icon="run-fast"
      title={t('trip.minutesLeft', { duration: duration(minutesLeft) })}
      text={fitting ? t('trip.levelFits', fitting) : t('trip.nothingFits')}
      actions={
        fitting && [
          { label: t('trip.startAtLevel', fitting), onPress: () => track(startAtThatLevel()) },
        ]
      }
    />
  );
}
