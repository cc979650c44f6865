import { DAY_TYPES } from '../../functions/src/travel/transit/pack';
import type { DayType } from './timetable';

const WORDS: Record<DayType, RegExp> = {
  weekday: /평일|^DAY$/i,
  saturday: /토|주말|^SAT$/i,
  holiday: /휴일|일요일|주말|^END$/i,
};

/** The day types in a publisher's free text: `SAT`, `평일(상)`, `토+공휴일`. */
export function parseDayTypes(text: string): DayType[] {
  return DAY_TYPES.filter((dayType) => WORDS[dayType].test(text));
}
