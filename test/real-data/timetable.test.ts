import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { metersBetween } from '@/domain/geo';
import { DAY_TYPES } from '../../functions/src/travel/transit/pack';
import { splitName } from '../../tools/transit/stations/names';
import type { DayType } from '../../tools/transit/timetable';
import { callsText, clock } from '../support/transitFiles';
import { hasData, hasReference, realImport, realTimetable, referenceFile } from './data';

const HOUR = 3600;

const runsOf = (line: string, day: DayType) =>
  realTimetable().runs.filter(
    ({ lineId, service }) =>
      lineId === line && 'dayTypes' in service && service.dayTypes.includes(day),
  );

function departures(line: string, day: DayType, from: string, towards: string) {
  return runsOf(line, day)
    .flatMap(({ calls }) =>
      calls.filter(
        (call, i) =>
          call.stopId === `${line}:${from}` && calls[i + 1]?.stopId === `${line}:${towards}`,
      ),
    )
    .map(({ departure }) => departure)
    .sort((a, b) => a - b);
}

describe.skipIf(!hasData)('the real timetable', () => {
  it('has the published weekday trains from 강남 towards 역삼', () => {
    const afterTwo = departures('seoul-2', 'weekday', '강남', '역삼').filter(
      (time) => time > 14 * HOUR,
    );
    expect(afterTwo.slice(0, 4).map(clock)).toEqual(['14:04', '14:09', '14:15', '14:19:30']);
  });

  it('runs each of 33 lines from before 06:30 until after 23:00, on every day type', () => {
    const lines = realTimetable().lines.filter(({ kind }) => kind === 'rail');
    expect(lines).toHaveLength(33);
    for (const { id } of lines) {
      for (const day of DAY_TYPES) {
        const runs = runsOf(id, day);
        const first = Math.min(...runs.map(({ calls }) => calls[0].departure)) / HOUR;
        const last = Math.max(...runs.map(({ calls }) => calls.at(-1)!.arrival)) / HOUR;
        expect(runs.length, `${id} ${day}`).toBeGreaterThan(80);
        expect(first > 4.5 && first < 6.5 && last > 23 && last < 26, `${id} ${day}`).toBe(true);
      }
    }
  });

  it('knows every station but depots, and has no impossible hop', () => {
    const lines = realImport().report.split('\n');
    expect(
      lines.filter(
        (line) =>
          /too fast|unknown (station|platform)|out of order/.test(line) && !line.includes('기지'),
      ),
    ).toEqual([]);
  });

  it('stops an express only where it opens its doors', () => {
    const train = (line: string, number: string) =>
      callsText(runsOf(line, 'weekday').find(({ id }) => id === number)!);
    expect(train('seoul-1', 'K1602')).toContain('광운대 06:39-06:40, 창동 06:44-06:44:30, 도봉산');
    expect(train('gyeongchun', 'K8401')).toContain('회기 08:26-08:26:30, 상봉 08:31-08:31:30');
  });

  it.each([
    ['seoul-2', '뚝섬', '성수'],
    ['seoul-2', '건대입구', '성수'],
    ['seoul-6', '새절', '응암'],
  ])('carries most of %s from %s on through %s', (line, before, at) => {
    const arriving = runsOf(line, 'weekday').filter(
      ({ calls }) => calls.at(-2)!.stopId.endsWith(before) && calls.at(-1)!.stopId.endsWith(at),
    );
    const onward = arriving.flatMap(({ continuesAs }) => continuesAs ?? []);
    expect(onward.length / arriving.length).toBeGreaterThan(0.85);
    expect(new Set(onward).size).toBe(onward.length);
  });

  it('leaves out the 70 empty runs among line 5’s 501 weekday trains', () => {
    expect(runsOf('seoul-5', 'weekday')).toHaveLength(431);
    expect(departures('seoul-5', 'weekday', '둔촌동', '상일동')).toEqual([]);
  });

  it("dates each line by its own timetable, not by the file's name", () => {
    const dateOf = (line: string) => runsOf(line, 'weekday')[0].dataset.date;
    expect(['seoul-2', 'shinbundang', 'uijeongbu', 'ui', 'busan-gimhae'].map(dateOf)).toEqual([
      '2026-09-01',
      '2026-06-18',
      '2023-09-04',
      '2022-05-30',
      '2022-04-27',
    ]);
  });

  it('has buses that average between a walk and 60 km/h', () => {
    const { headwayRoutes, stops } = realTimetable();
    const byId = new Map(stops.map((stop) => [stop.id, stop]));
    const speeds = headwayRoutes.map(({ lineId, stopIds, offsets }) => {
      const points = stopIds.map((id) => byId.get(id)!);
      const meters = points
        .slice(1)
        .reduce((sum, point, i) => sum + metersBetween(points[i], point), 0);
      return { lineId, kmh: (meters / (offsets.at(-1)! - offsets[0])) * 3.6 };
    });
    expect(speeds.length).toBeGreaterThan(650);
    expect(speeds.filter(({ kmh }) => !(kmh > 3 && kmh < 60))).toEqual([]);
  });

  it.skipIf(!hasReference).each([
    ['2026-09-19', 'saturday'],
    ['2026-09-20', 'holiday'],
  ] as const)(
    'has no line 9 train that was seen to leave over a minute sooner on %s',
    (date, day) => {
      const file = referenceFile(`train-positions/position_${date.replaceAll('-', '')}.jsonl.gz`);
      const runs = new Map(runsOf('seoul-9', day).map((run) => [run.id.replace(/\D/g, ''), run]));
      const secondsLate = gunzipSync(readFileSync(file))
        .toString()
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line))
        .filter(({ subwayNm, trainSttus }) => subwayNm === '9호선' && trainSttus === '2')
        .flatMap(({ trainNo, statnNm, recptnDt }) => {
          const call = runs
            .get(trainNo)
            ?.calls.slice(0, -1)
            .find(({ stopId }) => stopId === `seoul-9:${splitName(statnNm).name}`);
          const seen = (Date.parse(`${recptnDt}Z`) - Date.parse(date)) / 1000;
          return call ? seen - call.departure : [];
        })
        .sort((a, b) => a - b);
      expect(secondsLate.length).toBeGreaterThan(100);
      expect(secondsLate[0]).toBeGreaterThanOrEqual(-60);
      expect(secondsLate[secondsLate.length >> 1]).toBeLessThan(180);
    },
  );
});
