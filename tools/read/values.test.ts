import { expect, it } from 'vitest';
import { clockCell, parseClock, parseDay, parseNumber, parsePoint } from './values';

it.each([
  '20260901',
  '2026-09-01',
  '2026/9/1',
  '2026. 9. 1.',
  '2026년 9월 1일',
  '2026-09-01 10:00',
])('reads %s as a date', (text) => expect(parseDay(text)).toBe('2026-09-01'));

it.each(['', '01/09/2026', '20260231', '2026091'])('takes %j for no date', (text) => {
  expect(parseDay(text)).toBeUndefined();
});

it('reads times past midnight, with or without seconds', () => {
  expect(['5:30', '25:10:30', '5:60', ''].map(parseClock)).toEqual([
    19800,
    90630,
    undefined,
    undefined,
  ]);
});

it('tells a cell with no time from one with a wrong time', () => {
  expect(['', '-', ':'].map((text) => clockCell('a.csv', text))).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
  expect(() => clockCell('a.csv', '0.2291')).toThrow('a.csv: "0.2291" is not a time');
});

it('reads thousands and decimal commas', () => {
  expect(['1,190', '23,33', '1,2,3'].map(parseNumber)).toEqual([1190, 23.33, undefined]);
});

it('never takes an empty or garbled cell for a number or a position', () => {
  expect(['-1.5', '', '0x10', '3m'].map(parseNumber)).toEqual([
    -1.5,
    undefined,
    undefined,
    undefined,
  ]);
  expect(parsePoint('37.5', '127')).toEqual({ lat: 37.5, lng: 127 });
  expect(parsePoint('127', '37.5')).toBeUndefined();
  expect(parsePoint('0', '0')).toBeUndefined();
});
