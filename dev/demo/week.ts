import { type Day, shiftDay, weekdayOf } from '@/domain/time';
import type { Sketch } from './drafts';

/** A made-up week that begins on `first`, by a name for each appointment. */
export function demoWeek(first: Day, korean: boolean): Record<string, Sketch> {
  const say = (ko: string, en: string): string => (korean ? ko : en);
  const after = (days: number): Day => shiftDay(first, days);
  return {
    meeting: {
      title: say('거래처 미팅', 'Client meeting'),
      place: '강남',
      day: first,
      start: '15:00',
      minutes: 75,
      bring: [say('노트북', 'Laptop'), say('명함', 'Business cards')],
    },
    // Too soon after the meeting, to show a conflict.
    coffee: {
      title: say('소라랑 커피', 'Coffee with Sora'),
      place: '성수',
      day: first,
      start: '16:30',
      color: '#EC4899',
      alreadyOut: true,
    },
    dinner: {
      title: say('삼겹살 저녁', 'Barbecue dinner'),
      place: '홍대입구',
      day: first,
      start: '19:30',
      minutes: 180,
      color: '#8B5CF6',
      alreadyOut: true,
    },
    swim: {
      title: say('수영', 'Swimming'),
      place: '봉천',
      day: after(1),
      start: '07:30',
      repeat: {
        rule: 'weekly',
        weekdays: [weekdayOf(after(1)), weekdayOf(after(3))],
        until: after(28),
      },
      mode: 'walk',
      level: 'L1',
      color: '#0EA5E9',
    },
    dentist: {
      title: say('치과', 'Dentist'),
      place: '사당',
      day: after(2),
      start: '11:00',
      color: '#16A34A',
    },
    wedding: {
      title: say('사촌 결혼식', 'Cousin’s wedding'),
      place: '잠실',
      day: after(4),
      start: '13:00',
      minutes: 120,
      mode: 'car',
      level: 'L4',
      color: '#F59E0B',
    },
    books: {
      title: say('독서 모임', 'Book club'),
      place: '시청',
      day: after(6),
      start: '19:00',
      minutes: 90,
    },
  };
}
