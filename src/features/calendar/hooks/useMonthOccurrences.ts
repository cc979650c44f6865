import { useMemo } from 'react';
import { isAttending, type Appointment } from '@/domain/appointment';
import { shiftMonth } from '@/domain/months';
import { occurrencesBetween, type Occurrence } from '@/domain/occurrences';
import { dayOf, instantAt, shiftDay, type Day } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { useLoadedSpan } from '@/stores/planHooks';

/** An appointment that runs overnight is on both of its days. */
export function useMonthOccurrences(
  appointments: readonly Appointment[],
  month: Day,
): Map<Day, Occurrence[]> {
  const { zone } = useWords();
  const [from, to] = [month, shiftMonth(month, 1)].map((day) => instantAt(day, 0, zone));
  useLoadedSpan(from, to);
  return useMemo(() => {
    const byDay = new Map<Day, Occurrence[]>();
    for (const occurrence of occurrencesBetween(appointments, from, to)) {
      if (!isAttending(occurrence.appointment)) continue;
      const last = dayOf(Math.min(occurrence.end, to) - 1, zone);
      for (let day = dayOf(Math.max(occurrence.start, from), zone); ; day = shiftDay(day, 1)) {
        if (!byDay.get(day)?.push(occurrence)) byDay.set(day, [occurrence]);
        if (day >= last) break;
      }
    }
    return byDay;
  }, [appointments, from, to, zone]);
}
