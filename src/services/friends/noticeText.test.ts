import { expect, test } from 'vitest';
import type { NoticeDoc } from '@/api/schemas/documents';
import { SEOUL } from '@/domain/time';
import { wordsFor } from '@/i18n/words';
import { noticeText } from './noticeText';

const notice: NoticeDoc = {
  kind: 'changed',
  changes: ['time', 'place'],
  fromId: 'mina',
  fromName: '민아',
  appointmentId: 'a',
  day: null,
  title: '스터디',
  place: { name: '강남역', nameEn: 'Gangnam', address: '', lat: 37.5, lng: 127 },
  when: { day: '2027-01-11', startMinute: 8 * 60, durationMinutes: 60, zone: SEOUL },
};

test('a notice gives the time in the zone of the phone that shows it', () => {
  expect(noticeText(notice, wordsFor('en', 'Europe/London'))).toEqual({
    title: '민아 changed the time and place',
    body: '스터디 · Sun, 10 Jan 23:00 · Gangnam',
  });
});

test('an ended series names its last day', () => {
  const ended = { ...notice, kind: 'ended', day: '2027-03-09' } as const;
  expect(noticeText(ended, wordsFor('ko', SEOUL))).toEqual({
    title: '민아님이 반복 약속을 끝냈어요',
    body: '스터디 · 3월 9일 (화) 이후로는 없어요',
  });
});

test('a removal names the time of one appointment, and none for a series', () => {
  const removal = (day) => noticeText({ ...notice, kind: 'removed', day }, wordsFor('ko', SEOUL));
  expect(removal(null)).toEqual({
    title: '민아님이 초대를 취소했어요',
    body: '스터디 · 1월 11일 (월) 08:00 · 강남역',
  });
  expect(removal('9999-12-31').body).toBe('스터디 · 강남역');
});

test.each(['{{name}}', '$t(common.back)', '<b>$&</b>'])('the name %s stays text', (fromName) => {
  const { title } = noticeText({ ...notice, kind: 'invited', fromName }, wordsFor('en', SEOUL));
  expect(title).toBe(`${fromName} invited you`);
});
