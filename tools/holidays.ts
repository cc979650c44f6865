import { writeFileSync } from 'node:fs';
import * as announced from '@hyunbinseo/holidays-kr/all';
import type { Holiday } from '@/domain/holidays';
import { holidaysByRegulation, type NamesByDay } from './holidays/regulation';

const FIRST_YEAR = 2025;
const LAST_YEAR = 2030;

/** The names that people use, short enough for a calendar cell. The first match wins. */
const EVERYDAY_NAMES: [official: RegExp, korean: string, english: string][] = [
  [/^대체공휴일/, '대체공휴일', 'Substitute Holiday'],
  [/선거/, '선거일', 'Election Day'],
  [/^임시공휴일/, '임시공휴일', 'Special Holiday'],
  [/^1월 1일/, '신정', "New Year's Day"],
  [/^설날 /, '설 연휴', 'Seollal Holiday'],
  [/^설날/, '설날', 'Seollal'],
  [/^3ㆍ1절/, '삼일절', 'March 1st Day'],
  [/^노동절/, '노동절', 'Labour Day'],
  [/^어린이날/, '어린이날', "Children's Day"],
  [/^부처님/, '부처님 오신날', "Buddha's Birthday"],
  [/^현충일/, '현충일', 'Memorial Day'],
  [/^제헌절/, '제헌절', 'Constitution Day'],
  [/^광복절/, '광복절', 'Liberation Day'],
  [/^추석 /, '추석 연휴', 'Chuseok Holiday'],
  [/^추석/, '추석', 'Chuseok'],
  [/^개천절/, '개천절', 'National Foundation Day'],
  [/^한글날/, '한글날', 'Hangul Day'],
  [/^기독탄신일/, '성탄절', 'Christmas Day'],
];

function everydayName(official: string): { korean: string; english: string } {
  const row = EVERYDAY_NAMES.find(([pattern]) => pattern.test(official));
  if (!row) throw new Error(`Add an everyday name for the holiday "${official}"`);
  return { korean: row[1], english: row[2] };
}

function holidaysOf(year: number): Holiday[] {
  const official = (announced as Record<string, NamesByDay | undefined>)[`y${year}`];
  return Object.entries(official ?? holidaysByRegulation(year))
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([date, names]) => ({
      date,
      name: names.map((name) => everydayName(name).korean).join(' · '),
      nameEn: names.map((name) => everydayName(name).english).join(' · '),
      provisional: official ? undefined : true,
    }));
}

const years = Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, (_, index) => FIRST_YEAR + index);
const rows = years.flatMap(holidaysOf).map((holiday) => `  ${JSON.stringify(holiday)}`);
writeFileSync('src/domain/holidays.json', `[\n${rows.join(',\n')}\n]\n`);
console.log(`Wrote ${rows.length} holidays, ${FIRST_YEAR}–${LAST_YEAR}`);
