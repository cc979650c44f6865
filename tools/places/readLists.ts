import type { Dataset } from '@/domain/travel';
import type { ImportLog } from '../importLog';
import { readCsv } from '../read/csv';
import { DataError } from '../read/dataError';
import { dateInName, findNewest } from '../read/files';
import type { Encoding } from '../read/text';
import { parseDay, parseNumber } from '../read/values';
import type { Entry, Source } from './entry';
import { isInKorea } from './shapes';
import { parseStreetAddress } from './streetAddress';

/** A government list with a row per place. */
interface List {
  pattern: string;
  encoding: Encoding;
  kind: Entry['kind'];
  dataset: Omit<Dataset, 'date'>;
  /** The latest `date` dates a file whose name does not. `size` is what prominence comes from. */
  columns: Record<'name' | 'address' | 'lat' | 'lng' | 'date' | 'size', string>;
  prominence(size: string): number;
  everydayName?(published: string): string;
}

const CLINIC_PROMINENCE: Partial<Record<string, number>> = {
  상급종합: 44,
  종합병원: 32,
  보건소: 22,
  병원: 16,
};

const LISTS: List[] = [
  {
    pattern: 'places/schools*.csv',
    encoding: 'euc-kr',
    kind: 'school',
    dataset: { name: '전국 초중고 위치', nameEn: 'Schools', credit: '한국지방교육행정연구재단' },
    columns: {
      name: '학교명',
      address: '소재지도로명주소',
      lat: '위도',
      lng: '경도',
      date: '데이터기준일자',
      size: '학교급구분',
    },
    prominence: (level) => (level === '고등학교' ? 24 : 22),
  },
  {
    pattern: 'places/hospital_info*.csv',
    encoding: 'utf-8',
    kind: 'clinic',
    dataset: { name: '서울 병의원', nameEn: 'Seoul clinics', credit: '건강보험심사평가원' },
    columns: {
      name: 'yadmNm',
      address: 'addr',
      lat: 'YPos',
      lng: 'XPos',
      date: 'estbDd',
      size: 'clCdNm',
    },
    prominence: (grade) => CLINIC_PROMINENCE[grade] ?? 8,
    // A registered name has the foundation that owns the hospital, and the faculty that runs it.
    everydayName: (name) =>
      name
        .replace(/^(.*(재단|학원|공단)(?!법인)|.{2,4}법인|\(.\))\s*(?=.{4})/, '')
        .replace(/(?<=대학교)(?!병원) ?(의과대학)? ?(부속)? ?(병원\((.+)\)$|(?=.{3}))/, ' $4'),
  },
  {
    pattern: 'places/seoul_apartments*.csv',
    encoding: 'euc-kr',
    kind: 'apartment',
    dataset: { name: '서울 공동주택', nameEn: 'Seoul apartment complexes', credit: '서울특별시' },
    columns: {
      name: 'k-아파트명',
      address: 'kapt도로명주소',
      lat: '좌표Y',
      lng: '좌표X',
      date: 'k-수정일자',
      size: 'k-전체세대수',
    },
    prominence: (homes) => 16 + 2.5 * Math.log2(1 + Math.max(0, parseNumber(homes) ?? 0) / 200),
    everydayName: (name) => name.replace(/(?<=..)\s*(관리사무소|입주자대표회의)$/, ''),
  },
];

async function readList(folder: string, list: List, log: ImportLog): Promise<Source | undefined> {
  const file = findNewest(folder, list.pattern);
  if (!file) return undefined;
  const { columns, encoding, kind } = list;
  const rows = await readCsv(file.path, { columns: Object.values(columns), encoding });
  const entries = rows
    .map((row): Entry => {
      const published = row[columns.name];
      return {
        name: list.everydayName?.(published) ?? published,
        aliases: [published],
        kind,
        prominence: list.prominence(row[columns.size]),
        lat: parseNumber(row[columns.lat]) ?? NaN,
        lng: parseNumber(row[columns.lng]) ?? NaN,
        street: parseStreetAddress(row[columns.address]),
      };
    })
    .filter((entry) => entry.name && isInKorea(entry));

  const needed = `a name and a position in Korea (${columns.lat}, ${columns.lng}, as in 37.5665)`;
  if (entries.length === 0) throw new DataError(file.name, `no row has ${needed}`);
  if (entries.length < rows.length) {
    log.dropped(file.name, 'no name, or no position in Korea', rows.length - entries.length);
  }
  const days = rows.flatMap((row) => parseDay(row[columns.date]) ?? []).sort();
  return {
    entries,
    dataset: { ...list.dataset, date: file.date ?? days.at(-1) ?? dateInName(file) },
  };
}

/** Schools, clinics and apartment complexes, for each list that the folder has. */
export async function readLists(folder: string, log: ImportLog): Promise<Source[]> {
  const sources = await Promise.all(LISTS.map((list) => readList(folder, list, log)));
  return sources.filter((source) => source !== undefined);
}
