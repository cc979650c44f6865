import { expect, test } from 'vitest';
import { instantAt, SEOUL } from '@/domain/time';
import { readPack } from '../../functions/src/packs/folder';
import { lastTrainJourney } from '../../functions/src/travel/transit/choice';
import { createRouter } from '../../functions/src/travel/transit/router';
import { readCsv } from '../../tools/read/csv';
import { seconds } from '../support/timetables';
import { hasReference, realPacksDir, referenceFile } from './data';

const DAYS = { weekday: '2027-03-09', saturday: '2027-03-13', holiday: '2027-03-14' };

test.skipIf(!hasReference)("last trains agree with the operators' own sites", async () => {
  const pack = readPack(realPacksDir(), 'transit');
  const route = createRouter(pack);
  const columns = ['meeting', 'home', 'day', 'time', 'family'];
  const rows = await readCsv(referenceFile('last-trains.csv'), { columns });

  const gaps = rows.map(({ meeting, home, day, time, family }) => {
    const line = pack.meta.lines.find(
      ({ name, kind }) => kind === 'rail' && name.startsWith(family),
    );
    const platform = (name) => [
      { stop: pack.meta.stops.findIndex(({ id }) => id === `${line.id}:${name}`), seconds: 0 },
    ];
    const { rides, midnight } = lastTrainJourney(route, {
      origins: platform(meeting),
      destinations: platform(home),
      time: instantAt(DAYS[day], 12 * 60, SEOUL),
    });
    const gap = (midnight - instantAt(DAYS[day], 0, SEOUL)) / 1000 + rides[0].board - seconds(time);
    return { line: line.name, minutes: Math.floor(gap / 60) };
  });
  const differences = gaps.filter(({ minutes }) => minutes !== 0);
  expect(gaps.length - differences.length).toBeGreaterThanOrEqual(197);
  // The national file has 신분당선's trains up to two minutes before the operator's site does.
  const explained = ({ line, minutes }) => line === '신분당선' && [-1, -2].includes(minutes);
  expect(differences.filter((gap) => !explained(gap))).toEqual([]);
});
