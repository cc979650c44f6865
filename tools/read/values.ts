import { isExists } from 'date-fns';
import type { Day } from '@/domain/time';

const DAY_TEXT = /^(\d{4})(?:(\d\d)(\d\d)|[-_./년]\s*(\d\d?)[-_./월]\s*(\d\d?))(?!\d)/;
const CLOCK_TEXT = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/;
const NUMBER_TEXT = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;

/** A date written year first: `20260901`, `2026-09-01` or `2026. 9. 1.` */
export function parseDay(text: string): Day | undefined {
  const [year, month, date] = DAY_TEXT.exec(text)?.slice(1).filter(Boolean) ?? [];
  if (!year || !isExists(Number(year), Number(month) - 1, Number(date))) return undefined;
  return `${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
}

/** Seconds from midnight of `5:30` or `25:10:30`. */
export function parseClock(text: string): number | undefined {
  const match = CLOCK_TEXT.exec(text);
  if (!match) return undefined;
  return Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3] ?? 0);
}

/** Unlike `Number`, this does not take an empty cell for zero. */
export function parseNumber(text: string): number | undefined {
  return NUMBER_TEXT.test(text) ? Number(text) : undefined;
}
