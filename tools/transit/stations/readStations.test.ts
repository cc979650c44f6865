import { describe, expect, it } from 'vitest';
import { folderOf, workbook, type Files } from '../../../test/support/dataFiles';
import { capitalFiles, STATION_HEADER } from '../../../test/support/transitFiles';
import { silentLog } from '../../importLog';
import { railLine } from './lines';
import { matchName } from './names';
import { readNetwork } from './network';
import { readStations } from './readStations';

type Row = [name: string, line: string, lat: number, english?: string];

function folderWith(rows: Row[], more: Files = {}) {
  const cells = rows.map(([name, line, lat, english = '']) => [
    name,
    line,
    english,
    lat,
    127,
    `${line} 길 1`,
  ]);
  return folderOf({
    'stations/kric-stations.xlsx': workbook({ 역사: [STATION_HEADER, ...cells] }),
    ...more,
  });
}
const stationsOf = (rows: Row[], more?: Files) => readStations(folderWith(rows, more), silentLog);

describe('stations', () => {
  it('are one where platforms lie close and share any name', async () => {
    const stations = await stationsOf([
      ['총신대입구(이수)', '4호선', 37.5, 'chongshin Nat`l Univ. (Isu)'],
      ['이수역', '7호선', 37.502],
    ]);
    expect(stations).toMatchObject([
      {
        name: '총신대입구',
        nameEn: "Chongshin Nat'l Univ.",
        aliases: ['이수'],
        address: '4호선 길 1',
        lines: [{ name: '4호선', color: '#00A5DE' }, { nameEn: 'Line 7' }],
      },
    ]);
  });

  it('stay two where namesakes are 700 m apart', async () => {
    const stations = await stationsOf([
      ['신촌(지하)', '2호선', 37.5],
      ['신촌역', '경의중앙선', 37.5063],
    ]);
    expect(stations.map(({ name, aliases, lines }) => [name, aliases, lines.length])).toEqual([
      ['신촌', [], 1],
      ['신촌', [], 1],
    ]);
  });

  it.each([
    ["Seoul's position where the lists agree", 37.511, 37.51],
    ["Seoul's where the national one is far off the line", 35.8, 37.51],
    ["Seoul's where the national one is the next station's", 37.5201, 37.51],
    ['the national one where they differ and it is credible', 37.505, 37.505],
  ])('take %s', async (_, national, expected) => {
    const stations = await stationsOf(
      [
        ['송정', '5호선', 37.5],
        ['마곡', '5호선', national],
        ['발산', '5호선', 37.52],
      ],
      capitalFiles(['2515', '05호선', '마곡', 37.51]),
    );
    expect(stations[1]).toMatchObject({ name: '마곡', lat: expected });
  });

  it('gain a line that only Seoul lists there, and depths above or below ground', async () => {
    const folder = folderWith([['까치산', '5호선', 37.5]], {
      ...capitalFiles(['2519', '05호선', '까치산', 37.5], ['200', '02호선', '까치산']),
      'stations/platform-depths.csv': 'name,line,depth_meters\n까치산,2호선,-8.5\n까치산,5호선,',
    });
    const [line2, line5] = (await readNetwork(folder, silentLog)).platforms;
    expect(line2).toMatchObject({
      id: 'seoul-2:까치산',
      code: '0200',
      lat: 37.5,
      depthMeters: 8.5,
      stationId: line5.stationId,
    });
    expect(line5.depthMeters).toBeUndefined();
  });

  it('fail on a list of another shape, naming the value', async () => {
    const files = { ...capitalFiles(), 'stations/subwayStationMaster.json': '{"rows":[{"id":1}]}' };
    await expect(stationsOf([['강남', '2호선', 37.5]], files)).rejects.toThrow(
      'subwayStationMaster.json: rows.0.BLDN_ID',
    );
  });
});

describe("a timetable's spelling", () => {
  const stations =
    '서울역 서울숲 강남구청 압구정로데오 판교 신포 인천 인천논현 수원 수원시청 양원 반월당 세종대왕릉 김포공항 시흥대야 시흥시청'
      .split(' ')
      .map((name) => ({ name, aliases: [] }));

  it.each(
    Object.entries({
      서울: '서울역',
      강남구: '강남구청',
      로데오: '압구정로데오',
      신판교: '판교',
      신포: '신포',
      신인천: '인천',
      수원시: '수원시청',
      '1양원': '양원',
      반월당2: '반월당',
      세종릉: '세종대왕릉',
      신김포: '김포공항',
      시흥: undefined,
      차량기지: undefined,
    }),
  )('%s means the station %s', (published, name) => {
    expect(matchName(published, stations)?.name).toBe(name);
  });

  it.each(
    Object.entries({
      '1': '1호선',
      '01호선': '1호선',
      경인선: '1호선',
      '수도권  도시철도 9호선': '9호선',
      인천선: '인천 1호선',
      인천2: '인천 2호선',
      '부산 경량도시철도 4호선': '부산 4호선',
      분당선: '수인분당선',
      신분당선: '신분당선',
      자기부상철도: undefined,
    }),
  )('%s means the line %s', (published, name) => {
    expect(railLine(published)?.name).toBe(name);
  });
});
