import { describe, expect, it } from 'vitest';
import { workbook } from '../../../test/support/dataFiles';
import {
  callsText,
  importFiles,
  seoulFile,
  stationsFile,
} from '../../../test/support/transitFiles';

const HEADER =
  '열차번호 노선명 운행유형 요일구분 운행구간정거장 정거장도착시각 정가장출발시각 데이터기준일자';
const stations = stationsFile({
  신분당선: '신사 논현 신논현 강남',
  분당선: '압구정로데오역 강남구청역 선정릉역',
  '9호선': '개화 김포공항',
  인천1호선: '계양 귤현',
});
const kricFile = (...rows: string[][]) => ({
  'rail/kric-timetable-20260630.xlsx': workbook({
    표준: [HEADER.split(' '), ...rows.map((row) => [...row, '2022-05-30'])],
  }),
});
const FOUR_STOPS = '1-신사+2-논현+3-신논현+4-강남';

describe('the national timetable', () => {
  it.each([
    ['plus signs', '2-8:02+3-8:04+4-8:06', '1-8:00+2-8:02+3-8:04'],
    ['commas', '', '1-08:00:00,2-08:02:00,3-08:04:00,4-08:06:00'],
    ['slashes', '', '1-8:00/2-8:02/3-8:04/4-8:06'],
    ['nothing but plus signs', '', '1+8:00+2+8:02+3+8:04+4+8:06'],
    ['a colon for no time', '1-:+4-8:06', '1-8:00+2-8:02+3-8:04+4-  :'],
    ['00:00 for no time', '1-00:00+2-00:00+4-8:06', '1-8:00+2-8:02+3-8:04+4-00:00'],
  ])('unpacks a train written with %s', async (_, arrivals, departures) => {
    const { runs } = await importFiles(
      stations,
      kricFile(['B1', '신분당선', '일반', '평일', FOUR_STOPS, arrivals, departures]),
    );
    expect(runs.map(callsText)).toEqual(['신사 08:00, 논현 08:02, 신논현 08:04, 강남 08:06']);
    expect(runs[0].dataset).toMatchObject({ name: '신분당선 시각표', date: '2022-05-30' });
  });

  it('reads 00:00 as midnight on a train that runs through it', async () => {
    const { runs } = await importFiles(
      stations,
      kricFile([
        'B1',
        '신분당선',
        '일반',
        '평일',
        FOUR_STOPS,
        '1-00:00',
        '1-23:58+2-00:00+3-0:02+4-0:04',
      ]),
    );
    expect(runs.map(callsText)).toEqual(['신사 23:58, 논현 24:00, 신논현 24:02, 강남 24:04']);
  });

  it.each([
    [['휴일'], [['saturday', 'holiday']]],
    [
      ['토요일', '휴일'],
      [['saturday'], ['holiday']],
    ],
    [['토+공휴일'], [['saturday', 'holiday']]],
    [['평일+토요일+공휴일', '명절'], [['weekday', 'saturday', 'holiday']]],
  ])('reads the day types %j', async (texts, expected) => {
    const rows = texts.map((days) => [
      'B1',
      '신분당선',
      '일반',
      days,
      FOUR_STOPS,
      '',
      '1-8:00+2-8:02',
    ]);
    const { runs } = await importFiles(stations, kricFile(...rows));
    expect(runs.map(({ service }) => service)).toEqual(expected.map((dayTypes) => ({ dayTypes })));
  });

  it("skips the stations that one of Korail's expresses passes", async () => {
    const train = ['K1', '수인분당선', '급행', '평일'];
    const { runs } = await importFiles(
      stations,
      kricFile(
        [...train, '로데오', '8:00', '8:00'],
        [...train, '강남구', '8:02', '8:02'],
        [...train, '선정릉', '8:04', '8:04'],
      ),
    );
    expect(runs.map((run) => [run.express, callsText(run)])).toEqual([
      [true, '압구정로데오 08:00, 선정릉 08:04'],
    ]);
  });

  it('takes no trains from a line that times only its first ones', async () => {
    const other = ['C1', '9호선', '일반', '평일', '1-개화+2-김포공항', '', '1-8:00+2-8:02'];
    const { lines } = await importFiles(
      stations,
      kricFile(
        other,
        other,
        ['B1', '신분당선', '일반', '평일', FOUR_STOPS, '', '1-5:30+2-5:32'],
        ['B2', '신분당선', '일반', '평일', FOUR_STOPS, '', '운행간격 - 6분'],
      ),
    );
    expect(lines.map(({ name }) => name)).toEqual(['9호선']);
  });

  it("gives way to Seoul's file, except for line 9's weekends", async () => {
    const { runs } = await importFiles(
      stations,
      kricFile(
        ...['평일', '휴일'].map((days) => [
          'national',
          '서울 도시철도 9호선',
          '일반',
          days,
          '1-개화+2-김포공항',
          '',
          '1-8:00+2-8:04',
        ]),
      ),
      seoulFile(
        ['DAY', 'SAT', 'END']
          .map((days) => `9,${days},0,own,개화,,8:02\n9,${days},0,own,김포공항,8:06,`)
          .join('\n'),
      ),
    );
    expect(runs.map(({ id, service }) => [id, service])).toEqual([
      ['own', { dayTypes: ['weekday'] }],
      ['national', { dayTypes: ['saturday', 'holiday'] }],
    ]);
  });

  it("lends its date to an operator's undated folder", async () => {
    const { runs } = await importFiles(
      stations,
      kricFile([
        'national',
        '인천지하철 1호선',
        '일반',
        '평일',
        '1-계양+2-귤현',
        '',
        '운행시격 3분',
      ]),
      { 'rail/incheon/15051203.csv': '시발역,종착역,열차번호,계양,귤현\n계양,귤현,own,8:00,8:02' },
    );
    expect(runs).toMatchObject([
      { id: 'own', dataset: { date: '2022-05-30', credit: '인천교통공사' } },
    ]);
  });
});
