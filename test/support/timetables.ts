import type { Dataset } from '@/domain/travel';
import type { Line, Run, Stop, Timetable } from '../../tools/transit/timetable';

export const TEST_DATASET: Dataset = {
  name: '시험 시간표',
  date: '2026-09-01',
  credit: 'Test data',
};

const LINES: Line[] = [
  { id: 'red', name: '빨강선', nameEn: 'Red Line', kind: 'rail', color: '#D4003B' },
  { id: 'blue', name: '파랑선', nameEn: 'Blue Line', kind: 'rail', color: '#0052A4' },
  { id: 'bus', name: '100', kind: 'bus', color: '#3D5BAB' },
];

/** Stations `A`, `B`… lie 3.5 km apart from west to east. `B2` is another platform of `B`. */
export function stop(id: string): Stop {
  const [letter] = id;
  const lng = 126.8 + (letter.charCodeAt(0) - 65) * 0.04;
  return { id, name: letter, nameEn: `${letter} Town`, stationId: letter, lat: 37.5, lng };
}

export function seconds(clock: string) {
  const [hour, minute, second = 0] = clock.split(':').map(Number);
  return hour * 3600 + minute * 60 + second;
}

/** `run('101', 'A 14:00, B 14:05')` is a weekday train of the red line. */
export function run(id: string, calls: string, rest: Partial<Run> = {}): Run {
  return {
    id,
    lineId: 'red',
    service: { dayTypes: ['weekday'] },
    dataset: TEST_DATASET,
    calls: calls.split(', ').map((call) => {
      const [stopId, clock] = call.split(' ');
      return { stopId, arrival: seconds(clock), departure: seconds(clock) };
    }),
    ...rest,
  };
}

export function timetableOf(runs: Run[], rest: Partial<Timetable> = {}): Timetable {
  const stops = [...'ABCDEFGHI'].flatMap((letter) => [stop(letter), stop(`${letter}2`)]);
  return { lines: LINES, stops, runs, headwayRoutes: [], transfers: [], ...rest };
}

export const northOf = (id: string, meters: number) => ({
  lat: stop(id).lat + meters / 111_195,
  lng: stop(id).lng,
});

export const allDay = () => [
  run('first', 'A 05:30, B 05:35, C 05:40'),
  run('1', 'A 14:30, B 14:35, C 14:40'),
  run('2', 'A 14:40:30, B 14:45, C 14:50'),
  run('3', 'A 14:47, B 14:52, C 14:57'),
  run('last', 'A 24:20, B 24:25, C 24:30'),
];

/** A bus every ten minutes on weekdays. */
export const bus = (stopIds: string[], first: string, last: string, minutesApart = 10) => ({
  lineId: 'bus',
  dataset: TEST_DATASET,
  stopIds,
  offsets: stopIds.map((_, index) => index * minutesApart * 60),
  periods: { weekday: { first: seconds(first), last: seconds(last), headway: 600 } },
});
