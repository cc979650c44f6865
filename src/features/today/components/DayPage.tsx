import { memo, useEffect, useMemo, useState, type ReactNode } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import type { PageState } from '@/components/calendar/Pages';
import { EmptyState } from '@/components/EmptyState';
import type { Plan, PlanInputs } from '@/domain/plan';
import { spanOfDay, type Day, type Instant } from '@/domain/time';
import { useToday, useWords } from '@/stores/hooks';
import { useDayPlans } from '../hooks/useDayPlans';
import { useTimeScale } from '../hooks/useTimeScale';
import { layOutDay } from '../layout';
import { Timeline } from './Timeline';

interface Props extends PageState {
  day: Day;
  inputs: PlanInputs;
  focusAt?: Instant;
  scrollTo(y: number): void;
}

const EmptyDay = memo(function EmptyDay(): ReactNode {
  const { t } = useWords();
  return (
    <EmptyState icon="coffee-outline" title={t('today.emptyTitle')} text={t('today.emptyText')} />
  );
});

/** Answers about one day shift the estimates of all, so a page takes them up only once it is shown. */
function usePlansToDraw(inputs: PlanInputs, day: Day, isSettled: boolean): Plan[] {
  const plans = useDayPlans(inputs, day);
  const [drawn, setDrawn] = useState({ inputs, plans });
  const wanted = isSettled ? inputs : { ...inputs, answers: drawn.inputs.answers };
  if (shallow(drawn.inputs, wanted)) return drawn.plans;
  setDrawn({ inputs, plans });
  return plans;
}

export function DayPage({ day, inputs, isShown, isSettled, focusAt, scrollTo }: Props): ReactNode {
  const today = useToday();
  const plans = usePlansToDraw(inputs, day, isSettled);
  const [dayStart, dayEnd] = spanOfDay(day, inputs.zone);
  const blocks = useMemo(() => layOutDay(plans, dayStart, dayEnd), [plans, dayStart, dayEnd]);
  const scale = useTimeScale(blocks, dayStart, dayEnd, focusAt);

  useEffect(() => {
    if (isShown) scrollTo(scale.focusY);
  }, [isShown, scale.focusY, scrollTo]);

  return blocks.length > 0 ? (
    <Timeline blocks={blocks} scale={scale} isSettled={isSettled} isPast={day < today} />
  ) : (
    <EmptyDay />
  );
}
