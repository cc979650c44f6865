import { dayOf, type Instant, instantAt, SEOUL, shiftDay } from '@/domain/time';
import type { SimulatedCalendar } from '../phone/calendar';

/** Made-up events for the browser phone's own calendar app, to try importing. */
export function demoCalendars(now: Instant): SimulatedCalendar[] {
  function during(daysAhead: number, fromHour: number, toHour: number) {
    const day = shiftDay(dayOf(now, SEOUL), daysAhead);
    const at = (hour: number): string => new Date(instantAt(day, hour * 60, SEOUL)).toISOString();
    return { startDate: at(fromHour), endDate: at(toHour) };
  }
  const weeklyMeetings = [1, 8, 15, 22].map((daysAhead) => ({
    id: 'weekly',
    title: '주간 회의',
    location: '을지로입구역',
    recurrenceRule: { frequency: 'weekly' },
    ...during(daysAhead, 10, 11),
  }));
  return [
    {
      id: 'work',
      title: 'Work (demo)',
      color: '#2563EB',
      events: [
        ...weeklyMeetings,
        { id: 'fair', title: '박람회', location: '코엑스', ...during(9, 14, 17) },
        { id: 'review', title: '분기 리뷰', location: '본사 3층 대회의실', ...during(10, 16, 17) },
      ],
    },
    {
      id: 'personal',
      title: 'Personal (demo)',
      color: '#16A34A',
      events: [
        { id: 'concert', title: '공연', location: '합정역', ...during(11, 19, 21) },
        { id: 'birthday', title: '엄마 생신', allDay: true, ...during(12, 0, 24) },
      ],
    },
  ];
}
