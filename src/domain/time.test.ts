import fc from 'fast-check';
import { expect, test } from 'vitest';
import { holidayOn } from './holidays';
import { daysOfMonth, weekOf } from './months';
import {
  clockText,
  dayOf,
  daysBetween,
  instantAt,
  isZone,
  MINUTE,
  minuteOfDay,
  seoulIso,
  shiftDay,
} from './time';

const minutes = fc.integer({ min: Date.UTC(2025, 0) / MINUTE, max: Date.UTC(2031, 0) / MINUTE });
const zones = fc.constantFrom(
  'Asia/Seoul',
  'Europe/London',
  'America/New_York',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
);

test('wall time agrees with Intl, and leads back to an instant that shows it', () => {
  fc.assert(
    fc.property(minutes, zones, (minute, zone) => {
      const instant = minute * MINUTE;
      const wall = (it: number) => `${dayOf(it, zone)} ${clockText(it, zone)}`;
      expect(wall(instant)).toBe(
        new Date(instant).toLocaleString('sv', { timeZone: zone }).slice(0, 16),
      );
      expect(wall(instantAt(dayOf(instant, zone), minuteOfDay(instant, zone), zone))).toBe(
        wall(instant),
      );
      expect(Date.parse(seoulIso(instant))).toBe(instant);
    }),
    { seed: 1 },
  );
});

test('a skipped wall time moves forward, and a repeated one means its first', () => {
  expect(instantAt('2027-03-28', 90, 'Europe/London')).toBe(Date.parse('2027-03-28T02:30+01:00'));
  expect(instantAt('2027-10-31', 90, 'Europe/London')).toBe(Date.parse('2027-10-31T01:30+01:00'));
});

test('dates shift and subtract consistently', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -2000, max: 2000 }),
      (days) => daysBetween('2028-02-29', shiftDay('2028-02-29', days)) === days,
    ),
    { seed: 2 },
  );
  expect([isZone('Europe/Paris'), isZone('Korea Standard Time')]).toEqual([true, false]);
});

test('a month has all of its days, and a week begins on Sunday', () => {
  expect([daysOfMonth('2028-02-01').at(-1), weekOf('2027-05-01')[0]]).toEqual([
    '2028-02-29',
    '2027-04-25',
  ]);
});

test('substitute holidays follow the regulation', () => {
  const red = ['02-06', '02-07', '02-08', '02-09', '05-01', '05-03', '07-17', '07-19'];
  expect(red.filter((day) => !holidayOn(`2027-${day}`))).toEqual([]);
  expect(holidayOn('2027-06-07')).toBeUndefined();
  expect([holidayOn('2027-10-09')?.provisional, holidayOn('2030-10-09')?.provisional]).toEqual([
    undefined,
    true,
  ]);
});
