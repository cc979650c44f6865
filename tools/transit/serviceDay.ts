import { DAY_SECONDS } from '../../functions/src/travel/transit/calendar';

/** No day's service begins before 03:00, so an earlier time belongs to the day before. */
const SERVICE_DAY_START = 3 * 3600;

/** 00:10 becomes 24:10. */
export function inServiceDay(seconds: number): number {
  return seconds < SERVICE_DAY_START ? seconds + DAY_SECONDS : seconds;
}
