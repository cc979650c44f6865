import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { daySchema, eventSchema, MAX_TITLE } from '../appointment';
import { minuteText, SEOUL, shiftDay } from '../time';
import { MAX_LINE_LENGTH, parseQuickAdd } from './parse';

const TUESDAY_NOON = '2027-03-09T12:00+09:00';
const parse = (text, now = TUESDAY_NOON, more = {}) =>
  parseQuickAdd(text, { now: Date.parse(now), zone: SEOUL, ...more });

/** A guess ends in `?`. */
const show = (reading, text = String) => reading && text(reading.value) + (reading.sure ? '' : '?');
function read(text, now?) {
  const { day, startMinute, durationMinutes, placeQuery, title, repeat } = parse(text, now);
  return {
    day: show(day),
    start: show(startMinute, minuteText),
    minutes: show(durationMinutes),
    place: show(placeQuery),
    title: show(title),
    repeat: show(repeat, ({ rule, weekdays }) => rule + weekdays.join('')),
  };
}

describe('a whole line', () => {
  it.each([
    [
      '내일 저녁 7시 강남역 민지랑 저녁',
      { day: '2027-03-10', start: '19:00', place: '강남역', title: '민지랑 저녁' },
    ],
    [
      '다음주 금요일 3시 반 홍대',
      { day: '2027-03-19', start: '15:30?', place: '홍대?', title: '홍대?' },
    ],
    [
      '3/14 14:00~16:00 코엑스',
      { day: '2027-03-14', start: '14:00', minutes: '120', place: '코엑스?', title: '코엑스?' },
    ],
    [
      '매주 월수 9시 신촌',
      { day: '2027-03-10', start: '09:00?', repeat: 'weekly13', place: '신촌?', title: '신촌?' },
    ],
    [
      'dinner tomorrow 7pm at Gangnam Station',
      { day: '2027-03-10', start: '19:00', place: 'Gangnam Station', title: 'dinner' },
    ],
    [
      '[민지] [오전 11:42] 토욜 2시 합정역 3번 출구에서 보자ㅋㅋ',
      { day: '2027-03-13', start: '14:00?', place: '합정역', title: '합정역?' },
    ],
    [
      '동아리 총회\n일시: 3월 20일(토) 오후 6시\n장소: 연세대학교',
      { day: '2027-03-20', start: '18:00', place: '연세대학교', title: '동아리 총회' },
    ],
    ['민지랑 저녁', { title: '민지랑 저녁' }],
    ['', {}],
  ])('%s', (text, expected) => expect(read(text)).toEqual(expected));

  it("does not take someone else's home for the user's", () => {
    const placeIn = (text) =>
      parse(text, TUESDAY_NOON, { isKnownPlace: (name) => name === '집' }).placeQuery?.value;
    expect(['내일 6시 엄마 집', '친구 집에서 7시', '7시 민지랑 집에서'].map(placeIn)).toEqual([
      undefined,
      undefined,
      '집',
    ]);
  });

  it('reads decomposed Hangul and full-width digits like any other', () => {
    expect(read('내일 １９：００ 강남역'.normalize('NFD'))).toEqual(read('내일 19:00 강남역'));
  });
});

describe('dates', () => {
  it.each([
    ['모레', '2027-03-11'],
    ['내일모레', '2027-03-11'],
    ['3일 뒤', '2027-03-12'],
    ['2주 뒤 금요일', '2027-03-26'],
    ['담주 월', '2027-03-15'],
    ['다다음 주 일요일', '2027-03-28'],
    ['이번 주말', '2027-03-13?'],
    ['4월 첫째주 토요일', '2027-04-03?'],
    ['다음달 마지막 금요일', '2027-04-30?'],
    ['셋째 주 수요일', '2027-03-17?'],
    ['the last Friday of April', '2027-04-30?'],
    ['25일', '2027-03-25'],
    ['5일', '2027-04-05?'],
    ['다음달 5일', '2027-04-05'],
    ['2027. 4. 3.', '2027-04-03'],
    ['2027-04-03', '2027-04-03'],
    ['14/3', '2027-03-14'],
    ['3/1', '2028-03-01?'],
    ['3/14(토)', '2027-03-14?'],
    ['April 3rd', '2027-04-03'],
    ['next friday', '2027-03-19?'],
    ['2/30 3시', undefined],
    ['다음주 3시', undefined],
    ['오전 9시', '2027-03-10?'],
  ])('%s', (text, day) => expect(read(text).day).toBe(day));

  it('takes January, said in December, for next year', () => {
    expect(read('1/5', '2027-12-20T12:00+09:00').day).toBe('2028-01-05');
  });
});

describe('times', () => {
  it.each([
    ['오후 12시', '12:00', undefined],
    ['낮 1시', '13:00', undefined],
    ['여섯시반', '18:30?', undefined],
    ['내일 8시 회식', '20:00?', undefined],
    ['내일 7시 출근', '07:00?', undefined],
    ['오늘 9시', '21:00?', undefined],
    ['12am', '00:00', undefined],
    ['7-9pm', '19:00', '120'],
    ['11-1pm', '11:00', '120'],
    ['오전 11시부터 1시까지', '11:00', '120'],
    ['22:00-01:30', '22:00', '210'],
    ['오후 2시 1시간 반', '14:00', '90'],
    ['3pm for 2 hours', '15:00', '120'],
    ['30분 뒤', '12:30', undefined],
    ['저녁 4명 예약', undefined, undefined],
    ['오후 7시 - 2호선 강남역', '19:00', undefined],
    ['저녁 7시 말고 8시', '20:00', undefined],
    ['금요일 여덟시', '20:00?', undefined],
    ['금요일 8시 수업', '08:00?', undefined],
    ['quarter to seven', '18:45?', undefined],
    ['25시', undefined, undefined],
    ['14:75', undefined, undefined],
    ['coffee at 7 Eleven', undefined, undefined],
    ['010-1234-5678', undefined, undefined],
  ])('%s', (text, start, minutes) => expect(read(text)).toMatchObject({ start, minutes }));

  it("puts a night's small hours on the next date", () => {
    expect(read('금요일 밤 12시 반')).toMatchObject({ day: '2027-03-13', start: '00:30' });
    expect(read('매주 금요일 밤 1시')).toMatchObject({ day: '2027-03-13', repeat: 'weekly6' });
  });
});

describe('repeats', () => {
  it.each([
    ['매일 아침 7시', 'daily'],
    ['평일 9시', 'weekdays'],
    ['월~금 9시', 'weekdays?'],
    ['화목 7시', 'weekly24?'],
    ['일요일마다 11시', 'weekly7'],
    ['매주 3시', 'weekly2?'],
    ['every Tue and Thu 7pm', 'weekly24'],
    ['Mondays 7pm', 'weekly1'],
    ['일요일 수원', undefined],
    ['3월 14일 일요일', undefined],
    ['3월 13일 토요일', undefined],
    ['금일 3시', undefined],
  ])('%s', (text, repeat) => expect(read(text).repeat).toBe(repeat));

  it('reads an end date and skipped holidays', () => {
    expect(parse('평일 9시 6월 18일까지 공휴일 제외').repeat?.value).toMatchObject({
      until: '2027-06-18',
      skipHolidays: true,
    });
  });

  it('never passes off every other week as weekly', () => {
    expect(parse('격주 토요일 2시')).toMatchObject({ repeat: undefined, unsupportedRepeat: true });
  });
});

it('prefers a place that the user has been to', () => {
  const isKnownPlace = (name) => name === '아지트';
  expect(parse('3시 보드게임 아지트', TUESDAY_NOON, { isKnownPlace }).placeQuery).toEqual({
    value: '아지트',
    sure: true,
  });
});

describe('any text', () => {
  const pieces =
    `내일 다음주 매주 월 수 일 요일 시 분 반 오후 밤 까지 부터 에서 역 뒤 시간 장소: at on every until in for pm next
    mon may the 0 1 7 12 24 31 99 2027 / . : ~ - ( ) @ ¦ 😀 constructor`.split(/\s+/);
  const jumble = fc
    .array(fc.constantFrom(...pieces, ' ', ' ', ' ', ' ', '\n'), { maxLength: 40, size: 'max' })
    .map((parts) => parts.join(''));

  it('gives only values that an appointment can hold', () => {
    fc.assert(
      fc.property(fc.oneof(jumble, fc.string({ unit: 'binary' })), (text) => {
        const { day, startMinute, durationMinutes, repeat, title } = parse(text);
        eventSchema.shape.when.parse({
          day: day?.value ?? '2027-01-01',
          startMinute: startMinute?.value ?? 0,
          durationMinutes: durationMinutes?.value ?? 1,
          zone: SEOUL,
        });
        eventSchema.shape.repeat.parse(repeat?.value ?? null);
        expect(title?.value.length ?? 0).toBeLessThanOrEqual(MAX_TITLE);
      }),
      { seed: 1, numRuns: 5000 },
    );
  });

  it('ends on any piece repeated to the limit', () => {
    for (const piece of pieces.flatMap((it) => [it, `${it} `, `${it},`])) {
      expect(parse(piece.repeat(MAX_LINE_LENGTH).slice(0, MAX_LINE_LENGTH - 1) + '가')).toBeTypeOf(
        'object',
      );
    }
  });

  it('is refused past the limit', () => expect(parse('내일 3시 '.repeat(200_000))).toEqual({}));

  it('gives back any date and time, however they are spelt', () => {
    fc.assert(
      fc.property(
        fc.nat(170),
        fc.nat(1439),
        fc.nat(2),
        fc.nat(2),
        (ahead, minute, dateStyle, timeStyle) => {
          const day = daySchema.parse(shiftDay('2027-03-10', ahead));
          const [, month, date] = day.split('-').map(Number);
          const [hour, rest] = [Math.floor(minute / 60) % 12 || 12, minuteText(minute).slice(3)];
          const dateText = [day, `${month}/${date}`, `${month}월 ${date}일`][dateStyle];
          const timeText = [
            minuteText(minute),
            `${minute < 720 ? '오전' : '오후'} ${hour}시 ${+rest}분`,
            `${hour}:${rest}${minute < 720 ? 'am' : 'pm'}`,
          ][timeStyle];
          const found = parse(`${dateText} ${timeText} 강남역`);
          expect([found.day?.value, found.startMinute?.value, found.placeQuery?.value]).toEqual([
            day,
            minute,
            '강남역',
          ]);
        },
      ),
      { seed: 2, numRuns: 1000 },
    );
  });
});
