import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { z } from 'zod';
import { dateToDay, dayToDate, type Day } from '@/domain/time';
import { SLOTS } from '../../functions/src/travel/road/week';
import type { ImportLog } from '../importLog';
import { readCsv } from '../read/csv';
import { asDataError, DataError } from '../read/dataError';
import { readDocument } from '../read/document';
import { dateInName, findNewest, type DataFile } from '../read/files';
import { decodeText } from '../read/text';
import { parseNumber } from '../read/values';
import type { Speeds, WayLinks } from './speedTable';

const PATTERNS = [
  'speeds/topis_link_profile*.jsonl.gz',
  'speeds/osm_way_seg_topis_link*.csv',
  'speeds/topis_class_factor*.json',
];
const DAY_TYPES = ['평일', '토요일', '휴일'] as const;
const DIRECTIONS = new Map<string, keyof WayLinks>([
  ['fwd', 'forward'],
  ['bwd', 'backward'],
]);
/** OpenStreetMap allows a way 2,000 nodes. */
const segmentSchema = z.int().min(0).max(2000);
const kmhSchema = z.number().min(1).max(150);

const profileSchema = z.object({
  link_id: z.union([z.string(), z.int()]),
  daytype: z.enum(DAY_TYPES),
  hour: z.int().min(0).max(23),
  mean_kmh: kmhSchema,
  p10: kmhSchema,
});

const classesSchema = z.object({
  source: z.string().optional(),
  classes: z.record(
    z.string(),
    z.object({ mean_kmh: z.record(z.enum(DAY_TYPES), z.array(kmhSchema).length(24)) }),
  ),
});

async function readLinks({ name: file, path }: DataFile, log: ImportLog): Promise<Speeds['links']> {
  const text = decodeText(file, gunzipSync(await readFile(path)), 'utf-8');
  const links: Speeds['links'] = new Map();
  const unknownWeek = (): number[] => new Array<number>(SLOTS).fill(0);
  for (const line of text.split(/[\r\n]+/)) {
    if (!line.trim()) continue;
    const { data: row } = profileSchema.safeParse(JSON.parse(line));
    if (!row) {
      log.dropped(file, 'no link, day type, hour or plausible speed');
      continue;
    }
    const id = String(row.link_id);
    const week = links.get(id) ?? { usual: unknownWeek(), slow: unknownWeek() };
    links.set(id, week);
    const slot = DAY_TYPES.indexOf(row.daytype) * 24 + row.hour;
    week.usual[slot] = row.mean_kmh;
    week.slow[slot] = Math.min(row.p10, row.mean_kmh);
  }
  if (links.size > 0) return links;
  throw new DataError(file, `no row has ${Object.keys(profileSchema.shape).join(', ')}`);
}

async function readWays(
  file: DataFile,
  links: Speeds['links'],
  log: ImportLog,
): Promise<Speeds['ways']> {
  const ways: Speeds['ways'] = new Map();
  for (const row of await readCsv(file.path, {
    columns: ['osm_way_id', 'seg_idx', 'dir', 'link_id'],
  })) {
    const id = parseNumber(row.osm_way_id);
    const segment = segmentSchema.safeParse(parseNumber(row.seg_idx)).data;
    const direction = DIRECTIONS.get(row.dir.toLowerCase());
    if (id === undefined || segment === undefined || !direction) {
      log.dropped(file.name, 'no way, segment or direction');
    } else if (!links.has(row.link_id)) {
      log.dropped(file.name, 'its link has no speeds');
    } else {
      const way = ways.get(id) ?? { forward: [], backward: [] };
      ways.set(id, way);
      way[direction][segment] = row.link_id;
    }
  }
  if (ways.size === 0) throw new DataError(file.name, 'no row joins a way to a link with speeds');
  return ways;
}

async function readClasses(file: DataFile): Promise<{ classes: Speeds['classes']; date: Day }> {
  const data = await readDocument(file.path, 'utf-8', JSON.parse, classesSchema);
  const classes = new Map(
    Object.entries(data.classes).map(([name, { mean_kmh }]) => [
      name,
      DAY_TYPES.flatMap((dayType) => mean_kmh[dayType]),
    ]),
  );
  const lastMonth = data.source?.match(/20\d\d-(0[1-9]|1[0-2])/g)?.at(-1);
  if (file.date || !lastMonth) return { classes, date: dateInName(file) };
  return { classes, date: dateToDay(lastDayOfMonth(dayToDate(`${lastMonth}-01`))) };
}

/** Seoul's measured road speeds. Nothing when the data folder has none of their three files. */
export async function readSpeeds(folder: string, log: ImportLog): Promise<Speeds | undefined> {
  const files = PATTERNS.map((pattern) => findNewest(folder, pattern));
  if (!files.some(Boolean)) return undefined;
  const [linkFile, wayFile, classFile] = files.map((file, index) => {
    if (file) return file;
    throw new DataError(PATTERNS[index], 'it is missing, and the other speed files need it');
  });

  log.progress('Reading road speeds');
  const { classes, date } = await readClasses(classFile);
  const links = await readLinks(linkFile, log).catch((error: unknown) => {
    throw asDataError(linkFile.name, error);
  });
  const dataset = {
    name: '서울시 도로 통행 속도',
    nameEn: 'Seoul road speeds',
    date,
    credit: '서울특별시 교통정보 시스템(TOPIS)',
  };
  return { dataset, links, classes, ways: await readWays(wayFile, links, log) };
}
