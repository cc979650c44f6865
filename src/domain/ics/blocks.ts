import ICAL from 'ical.js';
import type { Job } from '../importing/job';
import { RECORD_PROPERTY } from './event';

/** A property in jCal form (RFC 7265). */
export type Property = [
  name: string,
  parameters: Record<string, string | undefined>,
  type: string,
  ...values: unknown[],
];

/** A component, with the lines that matter to us still unparsed. */
export interface Block {
  name: string;
  /** By property name: what follows that name on each of its lines. */
  lines: Map<string, string[]>;
  children: Block[];
  closed: boolean;
}

const NAMES =
  `begin end method uid sequence dtstamp summary location geo status dtstart dtend duration rrule rdate
  exdate recurrence-id tzid tzoffsetfrom tzoffsetto x-apple-structured-location
  x-microsoft-cdo-alldayevent ${RECORD_PROPERTY}`.split(/\s+/);
const WANTED_LINE = String.raw`(?:^\s*|[\r\n]\uFEFF?)(${NAMES.join('|')})([;:][^\r\n]*)`;
/** Lets every event share one copy of each name. */
const LOWER_CASE = new Map(NAMES.map((name) => [name.toUpperCase(), name]));
const NESTED = ['valarm', 'standard', 'daylight', 'vlocation', 'vresource', 'participant'];

/**
 * Lists a file's calendars, zones and events. ical.js gets them line by line, because given a whole
 * file it holds the screen until it is done, and one bad line makes it refuse every event.
 */
export function* splitBlocks(text: string): Job<Block[]> {
  const search = new RegExp(WANTED_LINE, 'gi');
  const blocks: Block[] = [];
  let open: Block[] = [];
  for (let match; (match = search.exec(text));) {
    const property = LOWER_CASE.get(match[1]) ?? match[1].toLowerCase();
    const rest = match[2].trimEnd();
    const current = open.at(-1);
    if (property !== 'begin' && property !== 'end') {
      const others = current?.lines.get(property);
      if (others) others.push(rest);
      else current?.lines.set(property, [rest]);
      continue;
    }
    const name = rest.slice(1).trim().toLowerCase();
    if (property === 'begin') {
      const block = { name, lines: new Map(), children: [], closed: false };
      if (current && NESTED.includes(name)) {
        current.children.push(block);
        open.push(block);
      } else {
        blocks.push(block);
        open = [block];
      }
      yield search.lastIndex / text.length;
    } else if (open[0]?.name === name) {
      open[0].closed = true;
      open = [];
    } else if (current?.name === name) open.pop();
  }
  return blocks;
}

/** A line that ical.js refuses comes back with an empty value, which no date or rule accepts. */
function parseLine(name: string, rest: string): Property {
  try {
    return ICAL.parse.property(name + (name === 'rrule' ? rest.toUpperCase() : rest)) as Property;
  } catch {
    return [name, {}, 'unknown', ''];
  }
}

export function propertiesOf(block: Block, name: string): Property[] {
  return (block.lines.get(name) ?? []).map((rest) => parseLine(name, rest));
}

export function propertyOf(block: Block, name: string): Property | undefined {
  const lines = block.lines.get(name);
  return lines && parseLine(name, lines[0]);
}

export function textOf(block: Block, name: string): string {
  const rest = block.lines.get(name)?.[0] ?? ':';
  // Most text has no parameter and no escape, so there is nothing to parse.
  const isBare = rest[0] === ':' && !rest.includes('\\');
  return (isBare ? rest.slice(1) : String(parseLine(name, rest)[3])).trim();
}

export function says(block: Block, name: string, word: RegExp): boolean {
  return word.test(textOf(block, name));
}
