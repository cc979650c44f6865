import { expect, it } from 'vitest';
import { workbook } from '../../../test/support/dataFiles';
import { importFiles } from '../../../test/support/transitFiles';

const HOUR = 3600;
const HEADER = ['노선번호', '유형', '배차간격', '운행시간', '첫차시간', '막차시간'];
const STOPS = [
  ['노선명', '순번', 'NODE_ID', '정류소명', 'X좌표', 'Y좌표'],
  ['0017', 10, 4, '다솜', 127, 37.53],
  ['0017', 1, 1, '가람', 127, 37.5],
  ['0017', 2, 2, '나루', 127, 37.51],
  ['0017', 3, 3, '한강대교(가상)', 127, 37.52],
];

function read(sheets: Record<string, (string | number)[]>) {
  const routes = Object.entries(sheets).map(([name, row]) => [
    name,
    [HEADER, ['0017', ...row], ['0017', ...row]],
  ]);
  return importFiles({
    'bus/seoul-routes-20260902.xlsx': workbook(Object.fromEntries(routes)),
    'bus/seoul-stops-20260902.xlsx': workbook({ Data: STOPS }),
  });
}

it('spreads the running time over the stops, and lets nobody board on a bridge', async () => {
  const { headwayRoutes, stops, lines } = await read({
    평일공동배차: ['지선', 13, 15, '05:00', '23:00'],
  });
  expect(lines).toMatchObject([{ name: '0017', kind: 'bus', color: '#53B332' }]);
  expect(stops.map(({ name }) => name)).toEqual(['가람', '나루', '다솜']);
  expect(headwayRoutes).toMatchObject([
    { offsets: [0, 300, 900], dataset: { date: '2026-09-02' } },
  ]);
});

it.each(['', 1190])('models a running time that is published as %j', async (minutes) => {
  const { headwayRoutes } = await read({ 평일: ['간선', 13, minutes, '05:00', '23:00'] });
  expect(headwayRoutes[0].offsets).toEqual([0, 214, 642]);
});

it('counts a night bus to the evening before, and runs none on a day with no headway', async () => {
  const { headwayRoutes } = await read({
    평일공동배차: ['', 20, 15, '23:30', '03:30'],
    토요일공동배차: ['', 25, 15, '00:00', '03:30'],
    공휴일공동배차: ['', 0, 15, '00:00', '00:00'],
  });
  expect(headwayRoutes[0].periods).toEqual({
    weekday: { first: 23.5 * HOUR, last: 27.5 * HOUR, headway: 1200 },
    saturday: { first: 24 * HOUR, last: 27.5 * HOUR, headway: 1500 },
  });
});

it('leaves out airport coaches and says why', async () => {
  const { headwayRoutes, report } = await read({ 평일: ['공항', 30, 15, '05:00', '23:00'] });
  expect(headwayRoutes).toEqual([]);
  expect(report).toContain('1  airport coaches');
});

it('refuses a workbook whose sheets name no day type', async () => {
  await expect(read({ Sheet1: ['간선', 9, 15, '05:00', '23:00'] })).rejects.toThrow(
    'seoul-routes-20260902.xlsx: it has no routes on a sheet named for',
  );
});
