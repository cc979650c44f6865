import windowsZones from 'cldr-core/supplemental/windowsZones.json';
import {
  DAY,
  dayOf,
  floorToMinute,
  HOUR,
  instantAt,
  isZone,
  MINUTE,
  minuteOfDay,
  SEOUL,
  type Day,
} from '../time';
import { propertiesOf, propertyOf, textOf, type Block } from './blocks';
import { EventError, type Wall, type Zone } from './event';
import { expandRule } from './recurrence';
import { readRule, readStamp, UTC } from './values';

const YEAR = 366 * DAY;

export const dayAt = (wall: Wall): Day => new Date(wall).toISOString().slice(0, 10);

export function namedZone(name: string): Zone {
  return {
    name,
    toInstant: (wall) => Math.round(instantAt('1970-01-01', wall / MINUTE, name)),
    toWall: (instant) =>
      Date.parse(dayOf(instant, name)) +
      minuteOfDay(instant, name) * MINUTE +
      instant -
      floorToMinute(instant),
  };
}

function fixedZone(offset: number): Zone {
  if (offset === 9 * HOUR) return namedZone(SEOUL);
  return { toInstant: (wall) => wall - offset, toWall: (instant) => instant + offset };
}

function offsetIn(text: string): number {
  const match = /(?:^|UTC|GMT) ?([+-])(\d\d?)[:.]?(\d\d)?/i.exec(text);
  if (!match) throw new EventError('zone');
  return Number(`${match[1]}1`) * (+match[2] * HOUR + Number(match[3] ?? 0) * MINUTE);
}

/** A zone that the file spells out in a VTIMEZONE. */
function definedZone({ children }: Block): Zone {
  const observances = children.map((block) => ({
    start: readStamp(propertyOf(block, 'dtstart')?.[3]).wall,
    before: offsetIn(textOf(block, 'tzoffsetfrom')),
    after: offsetIn(textOf(block, 'tzoffsetto')),
    rules: propertiesOf(block, 'rrule').map((property) => readRule(property[3])),
    dates: propertiesOf(block, 'rdate').flatMap((property) =>
      property.slice(3).map((value) => readStamp(value).wall),
    ),
  }));
  if (observances.every(({ after }) => after === observances[0].after))
    return fixedZone(observances[0].after);

  type Change = { wall: Wall; before: number; after: number };
  const byYear = new Map<number, Change[]>();
  /** Latest first. */
  const changesAround = (time: number): Change[] => {
    const year = Math.floor(time / YEAR);
    const changes =
      byYear.get(year) ??
      observances
        .flatMap(({ start, rules, dates, before, after }) => {
          const repeated = rules.flatMap((rule) => {
            const to = Math.min((year + 2) * YEAR, (rule.until?.wall ?? Infinity) + DAY);
            return expandRule(rule, start, to - 3 * YEAR, to);
          });
          return [start, ...dates, ...repeated].map((wall) => ({ wall, before, after }));
        })
        .sort((a, b) => b.wall - a.wall);
    byYear.set(year, changes);
    return changes;
  };
  const offsetAt = (time: number, begins: (change: Change) => number): number => {
    const changes = changesAround(time);
    return (
      changes.find((change) => begins(change) <= time)?.after ?? changes[changes.length - 1].before
    );
  };
  return {
    // A time that the clocks skip keeps the offset from before the gap.
    toInstant: (time) =>
      time - offsetAt(time, ({ wall, before, after }) => wall + Math.max(0, after - before)),
    toWall: (time) => time + offsetAt(time, ({ wall, before }) => wall - before),
  };
}

const WINDOWS_ZONES = windowsZones.supplemental.windowsZones.mapTimezones
  .filter(({ mapZone }) => mapZone._territory === '001')
  .map(({ mapZone }) => ({ windows: mapZone._other.toLowerCase(), iana: mapZone._type }));

/** Outlook's labels, such as "(UTC-05:00) Eastern Time (US & Canada)", give only the winter offset. */
function labelledZone(label: string): Zone {
  const offset = /\((?:utc|gmt)\)/.test(label) ? 0 : offsetIn(label);
  const named = WINDOWS_ZONES.find(({ windows, iana }) => {
    const city = iana
      .slice(iana.lastIndexOf('/') + 1)
      .replaceAll('_', ' ')
      .toLowerCase();
    if (!label.includes(city) && !label.includes(windows.replace(' standard', ''))) return false;
    const seasons = [Date.UTC(2025, 0), Date.UTC(2025, 6)];
    return (
      isZone(iana) &&
      Math.min(...seasons.map((time) => namedZone(iana).toWall(time) - time)) === offset
    );
  });
  return named ? namedZone(named.iana) : fixedZone(offset);
}

function resolve(id: string, definition: Block | undefined): Zone {
  const label = id.toLowerCase();
  if (/^(?:etc\/)?(?:utc|gmt)$/.test(label)) return UTC;
  if (/^kst$|(?:대한민국|한국) 표준시/.test(label)) return namedZone(SEOUL);
  // A region's name outranks the file's definition, which is often cut short or out of date.
  const region = [
    /^[a-z]+\/.+/i.exec(id)?.[0],
    /[a-z]+\/[a-z_-]+$/i.exec(id)?.[0],
    WINDOWS_ZONES.find(({ windows }) => windows === label)?.iana,
  ].find((name) => name && isZone(name));
  if (region) return namedZone(region);
  if (definition?.children.length) return definedZone(definition);
  return /^\w+$/.test(id) && isZone(id) ? namedZone(id) : labelledZone(label);
}

const LONGEST_ID = 120;

/** Looks up a file's TZIDs. One that means nothing spoils its event: a guess could be hours off. */
export function zoneFinder(definitions: Block[]): (id: string) => Zone {
  const defined = new Map(definitions.map((block) => [textOf(block, 'tzid'), block]));
  const known = new Map<string, Zone>();
  return (id) => {
    const zone = known.get(id) ?? resolve(id.trim().slice(0, LONGEST_ID), defined.get(id.trim()));
    known.set(id, zone);
    return zone;
  };
}
