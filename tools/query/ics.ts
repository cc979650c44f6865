import { readFile, stat } from 'node:fs/promises';
import { z } from 'zod';
import { daySchema } from '@/domain/appointment';
import { unlessBroken, type BrokenEvent, type Fault } from '@/domain/ics/event';
import { instancesBetween, type Instance } from '@/domain/ics/instances';
import { readIcs } from '@/domain/ics/read';
import { dayAt } from '@/domain/ics/zones';
import { finish } from '@/domain/importing/job';
import { checkFileSize, ImportRefusal, MAX_FILE_MEGABYTES } from '@/domain/importing/limits';
import { DAY, instantAt, SEOUL, seoulIso, type Day, type Instant } from '@/domain/time';

const USAGE = 'Usage: query ics FILE FROM TO, with dates such as 2027-03-01, and FROM not after TO';
const argumentsSchema = z
  .tuple([z.string(), daySchema, daySchema])
  .refine(([, from, to]) => from <= to);

const FAULTS: Record<Fault, string> = {
  time: 'a date or time is missing or wrong',
  zone: 'its time zone is unknown',
  rule: 'its repeat rule cannot be read',
  tooFrequent: 'it repeats too often',
  cutOff: 'it has no END:VEVENT',
};

interface Row {
  title: string;
  start: string;
  end: string;
}

function toRow({ event, start, end }: Instance): Row {
  const text = (instant: Instant): string =>
    event.allDay ? dayAt(event.zone.toWall(instant)) : seoulIso(instant);
  return { title: event.title, start: text(start), end: text(end) };
}

/** What starts on the Seoul dates from `from` up to `to`. An all-day event ends on the day after its last. */
export function listIcs(
  bytes: Uint8Array,
  from: Day,
  to: Day,
): { rows: Row[]; broken: BrokenEvent[] } {
  const { series, broken } = finish(readIcs(bytes, SEOUL));
  const [first, last] = [instantAt(from, 0, SEOUL), instantAt(to, 0, SEOUL) + DAY];
  const rows = series
    .flatMap(
      (each) =>
        unlessBroken(
          () => each.main?.title ?? '',
          broken,
          () => instancesBetween(each, first, last),
        ) ?? [],
    )
    .map(toRow)
    .filter(({ start }) => start >= from && start < to)
    .sort((a, b) => Number(a.start > b.start) - Number(a.start < b.start));
  return { rows, broken };
}

function explain(error: unknown): string {
  if (!(error instanceof ImportRefusal))
    return error instanceof Error ? error.message : String(error);
  return error.reason === 'tooLarge'
    ? `The file is over ${MAX_FILE_MEGABYTES} MB.`
    : 'The file is not iCalendar text in UTF-8: it has no BEGIN:VCALENDAR line.';
}

export async function printIcs(args: string[]): Promise<void> {
  try {
    const { data } = argumentsSchema.safeParse(args);
    if (!data) throw new Error(USAGE);
    const [file, from, to] = data;
    checkFileSize((await stat(file)).size);
    const { rows, broken } = listIcs(await readFile(file), from, to);
    process.stdout.write(rows.map((row) => `${JSON.stringify(row)}\n`).join(''));
    for (const { title, fault } of broken)
      console.error(`Left out ${JSON.stringify(title)}: ${FAULTS[fault]}.`);
  } catch (error) {
    console.error(explain(error));
    process.exitCode = 1;
  }
}
