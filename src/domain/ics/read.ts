import { pointSchema, type Point } from '../geo';
import { partOf, type Job } from '../importing/job';
import { ImportRefusal } from '../importing/limits';
import { DAY } from '../time';
import { propertiesOf, splitBlocks, textOf, type Block, type Property } from './blocks';
import {
  EventError,
  RECORD_PROPERTY,
  unlessBroken,
  type BrokenEvent,
  type IcsEvent,
  type Series,
  type Stamp,
  type Zone,
} from './event';
import { readDuration, readRule, readStamp } from './values';
import { namedZone, zoneFinder } from './zones';

export interface IcsFile {
  series: Series[];
  broken: BrokenEvent[];
}

interface Context {
  /** The zone of dates and floating times. */
  local: Zone;
  findZone(id: string): Zone;
  /** The calendar is an emailed cancellation. */
  cancels: boolean;
}

const LONGEST_EVENT = 36_600 * DAY;

function readPoint({ lines }: Block): Point | undefined {
  const line = lines.geo?.[0] ?? lines['x-apple-structured-location']?.[0];
  const match = line && /geo:(-?[\d.]+)\\?[,;](-?[\d.]+)/.exec(line);
  // Some exporters write 0;0 for no position.
  if (!match || !+match[1]) return undefined;
  return pointSchema.safeParse({ lat: +match[1], lng: +match[2] }).data;
}

function readEvent(block: Block, { local, findZone, cancels }: Context): IcsEvent {
  if (!block.closed) throw new EventError('cutOff');
  const stampOf = (property: Property, value = property[3]): Stamp => {
    const { tzid } = property[1];
    return readStamp(value, tzid ? () => findZone(tzid) : undefined);
  };
  const first = (name: string): Property | undefined =>
    block.lines[name] && propertiesOf(block, name)[0];
  const each = <T>(name: string, read: (property: Property, value: unknown) => T): T[] =>
    block.lines[name]
      ? propertiesOf(block, name).flatMap((property) =>
          property.slice(3).map((value) => read(property, value)),
        )
      : [];

  const replaced = first('recurrence-id');
  const begins = first('dtstart') ?? replaced;
  if (!begins) throw new EventError('time');
  const start = stampOf(begins);
  const zone = start.zone ?? local;
  const lengthOf = (from: Stamp, property: Property, end = property[3]): IcsEvent['length'] => {
    const instantOf = (stamp: Stamp): number => (stamp.zone ?? zone).toInstant(stamp.wall);
    const until = (to: Stamp): IcsEvent['length'] =>
      from.isDate
        ? { days: Math.ceil((to.wall - from.wall) / DAY), milliseconds: 0 }
        : { days: 0, milliseconds: instantOf(to) - instantOf(from) };
    const length = /^\+?P/.test(String(end)) ? readDuration(end) : until(stampOf(property, end));
    const total = length.days * DAY + length.milliseconds;
    if (!(total >= 0 && total <= LONGEST_EVENT)) throw new EventError('time');
    return length;
  };
  const ends = first('dtend') ?? first('duration');
  const length = ends ? lengthOf(start, ends) : { days: 0, milliseconds: 0 };

  return {
    uid: textOf(block, 'uid'),
    revision: () => textOf(block, 'sequence').padStart(10, '0') + textOf(block, 'dtstamp'),
    title: textOf(block, 'summary').normalize('NFC'),
    location: textOf(block, 'location').normalize('NFC'),
    point: readPoint(block),
    start: start.wall,
    zone,
    allDay: start.isDate || /true/i.test(textOf(block, 'x-microsoft-cdo-alldayevent')),
    length: start.isDate ? { days: length.days || 1, milliseconds: 0 } : length,
    cancelled: cancels || /cancel/i.test(textOf(block, 'status')),
    rules: each('rrule', (_, value) => readRule(value)),
    added: each('rdate', (property, value) => {
      const [from, to] = [value].flat();
      const stamp = stampOf(property, from);
      return { start: stamp, length: to ? lengthOf(stamp, property, to) : undefined };
    }),
    excluded: each('exdate', stampOf),
    replaces: replaced && {
      start: stampOf(replaced),
      andLater: /future/i.test(replaced[1].range ?? ''),
    },
    record: textOf(block, RECORD_PROPERTY) || undefined,
  };
}

const contentOf = ({ title, start, location, rules }: IcsEvent): string =>
  JSON.stringify([title, start, location, rules[0]?.byDay]);

function addEvent(
  all: Map<string, Series>,
  event: IcsEvent,
  uid = event.uid || contentOf(event),
): void {
  const series = all.get(uid) ?? { uid, changes: [] };
  all.set(uid, series);
  const { main } = series;
  if (event.replaces) series.changes.push(event);
  else if (!main || event.revision() > main.revision()) series.main = event;
  else if (event.revision() === main.revision() && contentOf(event) !== contentOf(main)) {
    // Some generators give every event the same UID.
    addEvent(all, event, uid + contentOf(event));
  }
}

/** Reads an iCalendar file. Dates and floating times are taken in `localZone`. */
export function* readIcs(text: string, localZone: string): Job<IcsFile> {
  const blocks = yield* partOf(splitBlocks(text), 0, 0.5);
  if (!blocks.some(({ name }) => name === 'vcalendar' || name === 'vevent')) {
    throw new ImportRefusal('notCalendar');
  }
  const context = {
    local: namedZone(localZone),
    findZone: zoneFinder(blocks.filter(({ name }) => name === 'vtimezone')),
    cancels: false,
  };
  const series = new Map<string, Series>();
  const broken: BrokenEvent[] = [];
  let done = 0;
  for (const block of blocks) {
    if (block.name === 'vcalendar') context.cancels = /cancel/i.test(textOf(block, 'method'));
    if (block.name === 'vevent') {
      const event = unlessBroken(
        () => textOf(block, 'summary'),
        broken,
        () => readEvent(block, context),
      );
      if (event) addEvent(series, event);
    }
    yield 0.5 + ++done / blocks.length / 2;
  }
  return { series: [...series.values()], broken };
}
