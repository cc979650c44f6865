import { expect, test } from 'vitest';
import { resources } from './resources';
import { wordsFor } from './words';

const flatten = (strings, path = '') =>
  typeof strings === 'string'
    ? [[path, strings]]
    : Object.entries(strings).flatMap(([key, value]) => flatten(value, `${path}.${key}`));

test("users' text stays text", () => {
  const name = '<b>$t(common.save)</b> {{name}} $& & "x"';
  expect(wordsFor('en', 'Asia/Seoul').t('places.ownName', { name })).toBe(
    `Save “${name}” at a nearby place`,
  );
});

test('no text shows our own words for things', () => {
  const texts = [resources.ko, resources.en].flatMap((it) => flatten(it.translation));
  expect(
    texts.filter(
      ([, text]) => text === '' || /\b(L[1-4]|leave5|idle|uid|null|undefined)\b/.test(text),
    ),
  ).toEqual([]);
});

test('dates, durations and names follow the language', () => {
  const [ko, en] = ['ko-KR', 'fr'].map((language) => wordsFor(language, 'Asia/Seoul'));
  const say = (words) => [
    words.date('2027-03-09', 'long'),
    words.duration(65),
    words.name({ name: '강남', nameEn: 'Gangnam' }),
  ];
  expect(say(ko)).toEqual(['3월 9일 화요일', '1시간 5분', '강남']);
  expect(say(en)).toEqual(['Tuesday, 9 March', '1 h 5 min', 'Gangnam']);
});
