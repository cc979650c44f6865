const KOREAN = '월화수목금토일';
const ENGLISH = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

export const KOREAN_WEEKDAY = `[${KOREAN}]`;
export const KOREAN_FULL_WEEKDAY = `${KOREAN_WEEKDAY}(?:요일|욜)`;
export const ENGLISH_FULL_WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
export const ENGLISH_WEEKDAY = `(?:${ENGLISH_FULL_WEEKDAY}|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)`;

const NAME_OR_RANGE = new RegExp(
  `${KOREAN_WEEKDAY}(?:요일)?|${ENGLISH_WEEKDAY}|[~-]|\\b(?:to|through)\\b`,
  'g',
);

/** The weekdays in `월수`, `월~금` or `Tue and Thu`, in order. Monday is 1. */
export function weekdaysIn(text: string): number[] {
  const found = new Set<number>();
  let last = 0;
  let inRange = false;
  for (const name of text.toLowerCase().match(NAME_OR_RANGE) ?? []) {
    const weekday = KOREAN.indexOf(name[0]) + 1 || ENGLISH.indexOf(name.slice(0, 3)) + 1;
    if (weekday) {
      for (; inRange && last && last !== weekday; last = (last % 7) + 1) found.add(last);
      found.add(weekday);
      last = weekday;
    }
    inRange = !weekday;
  }
  return [...found].sort();
}
