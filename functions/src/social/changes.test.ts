import { describe, expect, it } from 'vitest';
import { DAILY, EVENT, OTHER_PLACE, SERIES, WHEN } from '../../../test/emulator/server/records';
import { newsOfEdit, newsOfSplit } from './changes';

const DAY = '2027-03-12';
const LATER = { ...WHEN, startMinute: 960 };
const series = (event = {}, rest = {}) => ({
  event: { ...SERIES, ...event },
  exceptions: {},
  skipped: {},
  ...rest,
});
const repeating = (repeat) => series({ repeat: { ...DAILY, ...repeat } });
const onOneDay = (exception) => series({}, { exceptions: { [DAY]: exception } });
const skipping = (...days) =>
  series({}, { skipped: Object.fromEntries(days.map((day) => [day, true])) });
const brief = (news) =>
  news.map(({ kind, day, changes }) => [kind, ...changes, day ?? []].flat().join(' '));

describe('what guests hear of', () => {
  it.each([
    ['a new title', series(), series({ title: '점심' }), []],
    [
      'a new time and place',
      series(EVENT),
      series({ ...EVENT, when: LATER, place: OTHER_PLACE }),
      ['changed time place'],
    ],
    [
      'other weekdays',
      repeating({ rule: 'weekly', weekdays: [1] }),
      repeating({ rule: 'weekly', weekdays: [2] }),
      ['changed time'],
    ],
    [
      'the same weekdays in another order',
      repeating({ weekdays: [1, 3] }),
      repeating({ weekdays: [3, 1] }),
      [],
    ],
    ['an earlier end', series(), repeating({ until: DAY }), [`ended ${DAY}`]],
    ['a later end', repeating({ until: DAY }), series(), ['changed time']],
    [
      'one date moved',
      series(),
      onOneDay({ when: { ...LATER, day: DAY } }),
      [`changed time ${DAY}`],
    ],
    ['one date moved back', onOneDay({ place: OTHER_PLACE }), series(), [`changed place ${DAY}`]],
    ['one date renamed', series(), onOneDay({ title: '점심' }), []],
    [
      'one more date deleted',
      skipping('2027-03-11'),
      skipping('2027-03-11', DAY),
      [`cancelled ${DAY}`],
    ],
    [
      'a new time for a series with exceptions',
      onOneDay({ title: '점심' }),
      { ...onOneDay({ title: '점심' }), event: { ...SERIES, when: LATER } },
      ['changed time'],
    ],
  ])('%s', (_what, before, after, expected) => {
    expect(brief(newsOfEdit(before, after))).toEqual(expected);
  });

  it('a split, only if the hour or place differs', () => {
    const later = { ...SERIES, title: '점심', when: { ...WHEN, day: DAY } };
    expect(newsOfSplit(SERIES, later)).toEqual([]);
    expect(brief(newsOfSplit(SERIES, { ...later, place: OTHER_PLACE }))).toEqual(['changed place']);
  });
});
