import { pointSchema, type Point } from '../geo';
import { partOf, type Job } from '../importing/job';
import { ImportRefusal } from '../importing/limits';
import { DAY } from '../time';
import {
  propertiesOf,
  propertyOf,
  says,
  splitBlocks,
  textOf,
  type Block,
  type Property,
} from './blocks';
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
import { unfoldedText } from './unfold';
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
  const line = (lines.get('geo') ?? lines.get('x-apple-structured-location'))?.[0];
  const match = line && /(?:^|geo):(-?[\d.]+)\\?[,;](-?[\d.]+)/.exec(line);
  // Some exporters write 0;0 for no position.
  if (!match || !+match[1]) return undefined;
  return pointSchema.safeParse({ lat: +match[1], lng: +match[2] }).data;
}

function stampOf(context: Context, property: Property, value = property[3]): Stamp {
  const stamp = readStamp(value);
  const { tzid } = property[1];
  if (tzid && !stamp.isDate) stamp.zone ??= context.findZone(tzid);
  return stamp;
}

/** From `start`, in `zone` unless it names its own, to an end that is a time or a duration. */
function lengthOf(
  context: Context,
  zone: Zone,
  start: Stamp,
  property: Property,
  value = property[3],
): IcsEvent['length'] {
  let length = { days: 0, milliseconds: 0 };
  if (/^\+?P/.test(String(value))) length = readDuration(value);
  else {
    const end = stampOf(context, property, value);
    if (start.isDate) length.days = Math.ceil((end.wall - start.wall) / DAY);
    else
      length.milliseconds =
        (end.zone ?? zone).toInstant(end.wall) - (start.zone ?? zone).toInstant(start.wall);
  }
  const total = length.days * DAY + length.milliseconds;
  if (!(total >= 0 && total <= LONGEST_EVENT)) throw new EventError('time');
  return length;
}

/** Reads every value of a property that may list several, on several lines. */
function eachValue<T>(
  block: Block,
  name: string,
  read: (property: Property, value: unknown) => T,
): T[] {
  if (!block.lines.has(name)) return [];
  return propertiesOf(block, name).flatMap((property) =>
    property.slice(3).map((value) => read(property, value)),
  );
}

function revisionOf(block: Block): () => string {
  return () => textOf(block, 'sequence').padStart(10, '0') + textOf(block, 'dtstamp');
}

function readEvent(block: Block, context: Context): IcsEvent {
  if (!block.closed) throw new EventError('cutOff');
  const replaced = propertyOf(block, 'recurrence-id');
  const begins = propertyOf(block, 'dtstart') ?? replaced;
  if (!begins) throw new EventError('time');
  const start = stampOf(context, begins);
  const zone = start.zone ?? context.local;
  const ends = propertyOf(block, 'dtend') ?? propertyOf(block, 'duration');
  const length = ends ? lengthOf(context, zone, start, ends) : { days: 0, milliseconds: 0 };

  return {
    uid: textOf(block, 'uid'),
    revision: revisionOf(block),
    title: textOf(block, 'summary'),
    location: textOf(block, 'location'),
    point: readPoint(block),
    start: start.wall,
    zone,
    allDay: start.isDate || says(block, 'x-microsoft-cdo-alldayevent', /true/i),
    length: start.isDate ? { days: length.days || 1, milliseconds: 0 } : length,
    cancelled: context.cancels || says(block, 'status', /cancel/i),
    rules: eachValue(block, 'rrule', (_, value) => readRule(value)),
    added: eachValue(block, 'rdate', (property, value) => {
      const [from, to] = [value].flat();
      const stamp = stampOf(context, property, from);
      return {
        start: stamp,
        length: to ? lengthOf(context, zone, stamp, property, to) : undefined,
      };
    }),
    excluded: eachValue(block, 'exdate', (property, value) => stampOf(context, property, value)),
    replaces: replaced && {
      start: stampOf(context, replaced),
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
export function* readIcs(bytes: Uint8Array, localZone: string): Job<IcsFile> {
  const text = yield* partOf(unfoldedText(bytes), 0, 0.2);
  const blocks = yield* partOf(splitBlocks(text), 0.2, 0.5);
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
    if (block.name === 'vcalendar') context.cancels = says(block, 'method', /cancel/i);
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
