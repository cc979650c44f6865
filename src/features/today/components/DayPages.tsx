import { useCallback, useMemo, type ReactNode } from 'react';
import { Pages, type PageState } from '@/components/calendar/Pages';
import { weekOf } from '@/domain/months';
import { shiftDay, type Day } from '@/domain/time';
import { useDeferredInputs } from '@/stores/planHooks';
import { DayPage } from './DayPage';
import { useFocusAt, useShownDay } from '../hooks/useShownDay';

export function DayPages({ scrollTo }: { scrollTo(y: number): void }): ReactNode {
  const { day, today } = useShownDay();
  const focusAt = useFocusAt();
  const inputs = useDeferredInputs();
  const near = useMemo(
    () => [shiftDay(day, 1), shiftDay(day, 7), ...weekOf(day), today, shiftDay(day, -7)],
    [day, today],
  );
  const draw = useCallback(
    (page: Day, state: PageState) => (
      <DayPage day={page} inputs={inputs} focusAt={focusAt} scrollTo={scrollTo} {...state} />
    ),
    [inputs, focusAt, scrollTo],
  );
  return <Pages shown={day} near={near} draw={draw} />;
}
