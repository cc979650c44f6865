export const MAX_FILE_MEGABYTES = 20;
export const MAX_IMPORTED_EVENTS = 20_000;
/** How far ahead the phone's calendars, and repeats that appointments cannot express, are read. */
export const HORIZON_DAYS = 366;

export type RefusalReason = 'tooLarge' | 'notCalendar' | 'tooMany' | 'denied';

/** Stops a whole import before anything is changed. */
export class ImportRefusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_MEGABYTES * 2 ** 20) throw new ImportRefusal('tooLarge');
}
