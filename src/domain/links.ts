import type { Day } from './time';

export const LINK_PREFIX = 'seulseul://';

export function detailLink(occurrenceId: string): string {
  return `${LINK_PREFIX}appointment/${encodeURIComponent(occurrenceId)}`;
}

export function dayLink(day: Day = ''): string {
  return `${LINK_PREFIX}today/${day}`;
}
