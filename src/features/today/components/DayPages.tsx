import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Pages, type PageState } from '@/components/calendar/Pages';
import { weekOf } from '@/domain/months';
import { shiftDay, type Day } from '@/domain/time';
import { useDeferredInputs } from '@/stores/planHooks';
import { DayPage } from './DayPage';
import { useFocusAt, useShownDay } from '../hooks/useShownDay';

/** Which way the weeks last turned. Drawing ahead both ways would double the work of each tap. */
function useHeading(week: Day): number {
  const [last, setLast] = useState({ week, heading: 1 });
  if (last.week !== week) setLast({ week, heading: week < last.week ? -1 : 1 });
  return last.heading;
}

export function DayPages({ scrollTo }: { scrollTo(y: number): void }): ReactNode {
  const { day, today } = useShownDay();
  const focusAt = useFocusAt();
  const inputs = useDeferredInputs();
  const heading = useHeading(weekOf(day)[0]);
  const near = useMemo(
    () => [shiftDay(day, 1), shiftDay(day, 7 * heading), ...weekOf(day), today],
    [day, heading, today],
  );
  const draw = useCallback(
    (page: Day, state: PageState) => (
      <DayPage day={page} inputs={inputs} focusAt={focusAt} scrollTo={scrollTo} {...state} />
    ),
    [inputs, focusAt, scrollTo],
  );
  return <Pages shown={day} near={near} draw={draw} />;
}
