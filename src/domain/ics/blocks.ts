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
  lines: Record<string, string[] | undefined>;
  children: Block[];
  closed: boolean;
}

const NAMES =
  `begin end method uid sequence dtstamp summary location geo status dtstart dtend duration rrule rdate
  exdate recurrence-id tzid tzoffsetfrom tzoffsetto x-apple-structured-location
  x-microsoft-cdo-alldayevent ${RECORD_PROPERTY}`.split(/\s+/);
const WANTED_LINE = String.raw`(?:^\s*|[\r\n]\uFEFF?)(${NAMES.join('|')})([;:][^\r\n]*(?:[\r\n]+[ \t][^\r\n]*)*)`;
const FOLD = /[\r\n]+[ \t]/g;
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
    const property = match[1].toLowerCase();
    const rest = match[2].replace(FOLD, '').trimEnd();
    const current = open.at(-1);
    if (property !== 'begin' && property !== 'end') {
      if (current) (current.lines[property] ??= []).push(property + rest);
      continue;
    }
    const name = rest.slice(1).trim().toLowerCase();
    if (property === 'begin') {
      const block = { name, lines: {}, children: [], closed: false };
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
export function propertiesOf(block: Block, name: string): Property[] {
  return (block.lines[name] ?? []).map((line) => {
    try {
      return ICAL.parse.property(name === 'rrule' ? line.toUpperCase() : line) as Property;
    } catch {
      return [name, {}, 'unknown', ''];
    }
  });
}

export function textOf(block: Block, name: string): string {
  return block.lines[name] ? String(propertiesOf(block, name)[0][3]).trim() : '';
}
