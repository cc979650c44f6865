import { beforeAll, describe, expect, test } from 'vitest';
import { MINUTE } from '@/domain/time';
import { readPack } from '../../functions/src/packs/folder';
import { createTravelHandlers } from '../../functions/src/travel/handlers';
import { at } from '../support/planner';
import { seconds } from '../support/timetables';
import { hasData, realPacksDir } from './data';
import { readSeoulFile } from './seoulFile';

describe.skipIf(!hasData)('well-known trips', () => {
  let plan;
  const ridesIn = (route) => route.legs.filter((leg) => leg.kind !== 'walk');

  beforeAll(() => {
    const handlers = createTravelHandlers({ packsDir: realPacksDir(), now: () => 0 });
    const { stops } = readPack(realPacksDir(), 'transit').meta;
    const station = (name) => stops.find((stop) => stop.name === name);
    plan = (from, to, time = { arriveBy: at('15:00') }) =>
      handlers.plan({ origin: station(from), destination: station(to), mode: 'transit', ...time });
  });

  test('신림 to 강남 by 15:00 names a line 2 train of the official timetable', async () => {
    const route = await plan('신림', '강남');
    const departure = seconds(route.trainDeparture.slice(11, 19));
    expect(readSeoulFile()('2호선', 'weekday', '신림', 'leaves', departure)).toHaveLength(1);
    expect(ridesIn(route)).toMatchObject([{ line: '2호선', towards: { name: '봉천' }, stops: 8 }]);
    expect(route.legs[0].to.exit).toMatch(/^\d/);
    expect(Date.parse(route.leaveAt) + route.travelMinutes * MINUTE).toBe(Date.parse(at('15:00')));
    expect(route.travelMinutes).toBeLessThan(36);
  });

  test.each([
    ['홍대입구', '잠실', [{ line: '2호선', towards: { name: '신촌' } }]],
    ['역촌', '합정', [{ line: '6호선', towards: { name: '불광' } }]],
    ['합정', '역촌', [{ line: '6호선' }]],
    ['광화문', '마천', [{ line: '5호선', bound: { name: '마천' } }]],
    ['김포공항', '신논현', [{ line: '9호선', express: true }]],
    ['서울역', '인천공항1터미널', [{ line: '공항철도' }]],
    ['판교', '사당', [{ line: '신분당선' }, { line: '2호선' }]],
    ['서면', '해운대', [{ line: '부산 2호선', approximate: true }]],
  ])('%s to %s goes the way a rider would', async (from, to, rides) => {
    expect(ridesIn(await plan(from, to))).toMatchObject(rides);
  });

  test("on Saturday at 00:05, 신림 still has Friday's 24:20 train", async () => {
    const route = await plan('신림', '강남', { departAt: at('00:05', '2027-03-13') });
    expect(route.trainDeparture).toBe(at('00:20', '2027-03-13'));
  });

  test.each([
    ['신림', '강남', 'nightBus'],
    ['서울숲', '방이', expect.stringMatching(/nightBus|noService/)],
    ['서면', '해운대', 'noService'],
    ['부평', '수원', 'noService'],
  ])('from %s to %s by 04:30, no train runs', async (from, to, caveat) => {
    const route = await plan(from, to, { arriveBy: at('04:30') });
    expect(route).toMatchObject({ caveat, trainDeparture: null });
    expect(route.leaveAt > at('02:30')).toBe(true);
  });

  test('no subway joins Seoul to Busan', async () => {
    expect(await plan('강남', '서면')).toMatchObject({ caveat: 'uncovered', basis: 'distance' });
  });
});
