import { isExists } from 'date-fns/isExists';
import { pointSchema, type Point } from '@/domain/geo';
import type { Day } from '@/domain/time';
import { DataError } from './dataError';

const DAY_TEXT = /^(\d{4})(?:(\d\d)(\d\d)|[-_./년]\s*(\d\d?)[-_./월]\s*(\d\d?))(?!\d)/;
const CLOCK_TEXT = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/;
/** As Korea writes them. Any other comma is a decimal one. */
const THOUSANDS = /^[-+]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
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

/** A cell that holds a time or nothing. Anything else is a fault in the file. */
export function clockCell(file: string, text: string): number | undefined {
  const seconds = parseClock(text);
  if (seconds === undefined && /[\p{L}\d]/u.test(text)) {
    throw new DataError(file, `"${text}" is not a time such as 17:05 or 17:05:30`);
  }
  return seconds;
}

/** Unlike `Number`, this does not take an empty cell for zero. */
export function parseNumber(text: string): number | undefined {
  const plain = text.replaceAll(',', THOUSANDS.test(text) ? '' : '.');
  return NUMBER_TEXT.test(plain) ? Number(plain) : undefined;
}

/** Files write 0, 0 for a position that nobody has surveyed. */
export function parsePoint(latText: string, lngText: string): Point | undefined {
  const { data } = pointSchema.safeParse({ lat: parseNumber(latText), lng: parseNumber(lngText) });
  return data?.lat || data?.lng ? data : undefined;
}
