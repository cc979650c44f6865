export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Hours ahead of UTC in the spring of 2027, and when the clocks go forward. */
const RULES: Record<string, [hours: number, summerFrom?: number]> = {
  'Asia/Seoul': [9],
  'Asia/Bangkok': [7],
  'Asia/Kolkata': [5.5],
  'Australia/Brisbane': [10],
  'Europe/London': [0, Date.parse('2027-03-28T01:00Z')],
  'America/New_York': [-5, Date.parse('2027-03-14T07:00Z')],
};
export const ZONES = Object.keys(RULES);

function offset(instant: number, zone: string) {
  const [hours, summerFrom = Infinity] = RULES[zone];
  return (hours + (instant >= summerFrom ? 1 : 0)) * HOUR;
}

/** Counted from 1970. */
export const dayNumber = (instant: number, zone: string) =>
  Math.floor((instant + offset(instant, zone)) / DAY);

export function instantOn(day: number, hour: number, zone: string) {
  const wall = day * DAY + hour * HOUR;
  return wall - offset(wall - offset(wall, zone), zone);
}

const wallText = (instant: number, zone: string) =>
  new Date(instant + offset(instant, zone)).toISOString();
export const dateIn = (instant: number, zone: string) => wallText(instant, zone).slice(0, 10);
export const clockIn = (instant: number, zone: string) => wallText(instant, zone).slice(11, 16);
