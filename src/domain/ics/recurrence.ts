import { DAY, HOUR, MINUTE } from '../time';
import { EventError, type Rule, type Wall } from './event';

// The iterator in ical.js cannot start at a date, and never returns from a rule with no match,
// such as every 30 February. This one visits only the periods asked for, within a budget.
const MAX_STEPS = 60_000;
const MAX_OCCURRENCES = 20_000;

const FIXED_PERIODS: Record<string, number | undefined> = {
  SECONDLY: 1000,
  MINUTELY: MINUTE,
  HOURLY: HOUR,
  DAILY: DAY,
  WEEKLY: 7 * DAY,
};

const floorTo = (wall: Wall, unit: number): Wall => Math.floor(wall / unit) * unit;
export const midnightOf = (wall: Wall): Wall => floorTo(wall, DAY);
export const weekdayAt = (wall: Wall): number => (((Math.floor(wall / DAY) % 7) + 10) % 7) + 1;
const weekOf = (wall: Wall, weekStart: number): Wall =>
  midnightOf(wall) - ((weekdayAt(wall) - weekStart + 7) % 7) * DAY;

/** Whether `wanted` names the item at `index` of `count`, from the front or, if negative, the back. */
const names = (wanted: number[], index: number, count: number): boolean =>
  wanted.includes(index + 1) || wanted.includes(index - count);

/** Numbers the rule's periods, such as its weeks, from the one that holds `start`. */
function periodsOf(
  rule: Rule,
  start: Wall,
): { at(index: number): Wall; indexOf(wall: Wall): number } {
  const length = FIXED_PERIODS[rule.freq];
  if (length) {
    const first = length > DAY ? weekOf(start, rule.weekStart) : floorTo(start, length);
    return {
      at: (index) => first + index * length,
      indexOf: (wall) => Math.floor((wall - first) / length),
    };
  }
  const months = rule.freq === 'YEARLY' ? 12 : 1;
  const count = (wall: Wall): number => {
    const date = new Date(wall);
    return Math.floor(((date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth()) / months);
  };
  const first = count(start);
  return {
    at: (index) => Date.UTC(1970, (first + index) * months),
    indexOf: (wall) => count(wall) - first,
  };
}

/** What a rule leaves unsaid comes from its first occurrence. */
function withDefaults(rule: Rule, start: Wall): Rule {
  if (rule.byDay || rule.byMonthDay || rule.byYearDay) return rule;
  if (rule.freq === 'WEEKLY' || rule.byWeekNo)
    return { ...rule, byDay: [{ weekday: weekdayAt(start), nth: 0 }] };
  const date = new Date(start);
  const byMonthDay = [date.getUTCDate()];
  if (rule.freq === 'MONTHLY') return { ...rule, byMonthDay };
  if (rule.freq !== 'YEARLY') return rule;
  return { ...rule, byMonthDay, byMonth: rule.byMonth ?? [date.getUTCMonth() + 1] };
}

function inWeeks(wanted: number[], day: Wall, weekStart: number): boolean {
  const week = weekOf(day, weekStart);
  const year = new Date(week + 3 * DAY).getUTCFullYear();
  const [first, next] = [year, year + 1].map((each) => weekOf(Date.UTC(each, 0, 4), weekStart));
  return names(wanted, (week - first) / (7 * DAY), (next - first) / (7 * DAY));
}

/** A day's index in its month or its year, and how many days that has. */
function placeIn(span: 'month' | 'year', day: Wall): [index: number, count: number] {
  const date = new Date(day);
  const year = date.getUTCFullYear();
  const month = span === 'month' ? date.getUTCMonth() : 0;
  const first = Date.UTC(year, month);
  return [(day - first) / DAY, (Date.UTC(year, span === 'month' ? month + 1 : 12) - first) / DAY];
}

function includesDay(rule: Rule, day: Wall): boolean {
  const { byDay, byMonth, byMonthDay, byYearDay, byWeekNo } = rule;
  const weekday = weekdayAt(day);
  if (byDay && !byDay.some((each) => each.weekday === weekday)) return false;
  if (byMonth && !byMonth.includes(new Date(day).getUTCMonth() + 1)) return false;
  if (byMonthDay && !names(byMonthDay, ...placeIn('month', day))) return false;
  if (byYearDay && !names(byYearDay, ...placeIn('year', day))) return false;
  if (byWeekNo && !inWeeks(byWeekNo, day, rule.weekStart)) return false;
  if (!byDay || FIXED_PERIODS[rule.freq]) return true;

  const [index, count] = placeIn(rule.freq === 'MONTHLY' || byMonth ? 'month' : 'year', day);
  const ordinals = [0, Math.floor(index / 7) + 1, -Math.ceil((count - index) / 7)];
  return byDay.some((each) => each.weekday === weekday && ordinals.includes(each.nth));
}

/** The times within one day, or within one period shorter than that, which begins at `from`. */
function timesIn({ byHour, byMinute }: Rule, start: Wall, from: Wall, length: number): Wall[] {
  let times = [from + (length >= MINUTE ? start - floorTo(start, MINUTE) : 0)];
  for (const [wanted, unit, whole] of [
    [byHour, HOUR, DAY],
    [byMinute, MINUTE, HOUR],
  ] as const) {
    const partOf = (wall: Wall): number => Math.floor((wall - floorTo(wall, whole)) / unit);
    if (length > unit) {
      times = times.flatMap((time) =>
        (wanted ?? [partOf(start)]).map((part) => time + part * unit),
      );
    } else if (wanted && !wanted.includes(partOf(from))) return [];
  }
  return times;
}

/**
 * The rule's occurrences after `start` that lie in `[from, to]`, in order. `start` itself counts
 * as the first of COUNT. UNTIL needs a zone, so the caller folds it into `to`.
 */
export function expandRule(written: Rule, start: Wall, from: Wall, to: Wall): Wall[] {
  const rule = withDefaults(written, start);
  const { interval, bySetPos } = rule;
  const periods = periodsOf(rule, start);
  const slot = Math.min(FIXED_PERIODS[rule.freq] ?? DAY, DAY);
  const dayTimes = timesIn(rule, start, 0, DAY);
  const found: Wall[] = [];
  let left = (rule.count ?? Infinity) - 1;
  let steps = 0;

  let index = rule.count ? 0 : Math.max(0, floorTo(periods.indexOf(from), interval));
  for (; left > 0 && periods.at(index) <= to; index += interval) {
    let times: Wall[] = [];
    for (let at = periods.at(index), end = periods.at(index + 1); at < end; at += slot) {
      steps++;
      if (!includesDay(rule, midnightOf(at))) continue;
      if (slot < DAY) times = timesIn(rule, start, at, slot);
      else for (const time of dayTimes) times.push(at + time);
    }
    steps += times.length;
    if (bySetPos) times = times.filter((_, position, all) => names(bySetPos, position, all.length));
    for (const time of times) {
      if (time > start && left-- > 0 && time >= from && time <= to) found.push(time);
    }
    if (steps > MAX_STEPS || found.length > MAX_OCCURRENCES) throw new EventError('tooFrequent');
  }
  return found;
}
