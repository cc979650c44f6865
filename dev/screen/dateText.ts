import { format } from 'date-fns/format';
import { dayOf, dayToDate, type Instant } from '@/domain/time';

/** `Tue 9 Mar` */
export function dateText(instant: Instant, zone: string, pattern = 'EEE d MMM'): string {
  return format(dayToDate(dayOf(instant, zone)), pattern);
}
