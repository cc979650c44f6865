import { useMemo } from 'react';
import { isAttending, type Appointment } from '@/domain/appointment';
import { shiftMonth } from '@/domain/months';
import { occurrencesBetween } from '@/domain/occurrences';
import { dayOf, instantAt, shiftDay, type Day } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { useLoadedSpan } from '@/stores/planHooks';

/** The colour of each appointment, by day. One that runs overnight is on both of its days. */
export type ColorsByDay = Partial<Record<Day, string[]>>;

export function useMonthColors(appointments: readonly Appointment[], month: Day): ColorsByDay {
  const { zone } = useWords();
  const [from, to] = [month, shiftMonth(month, 1)].map((day) => instantAt(day, 0, zone));
  useLoadedSpan(from, to);
  return useMemo(() => {
    const byDay: ColorsByDay = {};
    for (const occurrence of occurrencesBetween(appointments, from, to)) {
      if (!isAttending(occurrence.appointment)) continue;
      const last = dayOf(Math.min(occurrence.end, to) - 1, zone);
      for (let day = dayOf(Math.max(occurrence.start, from), zone); ; day = shiftDay(day, 1)) {
        (byDay[day] ??= []).push(occurrence.choices.color);
        if (day >= last) break;
      }
    }
    return byDay;
  }, [appointments, from, to, zone]);
}
