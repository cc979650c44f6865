import { describe, expect, it } from 'vitest';
import { eucKr } from '../../../test/support/dataFiles';
import {
  callsText,
  capitalFiles,
  importFiles,
  seoulFile,
  stationsFile,
} from '../../../test/support/transitFiles';

const stations = stationsFile({
  '1호선': '구로 구일 개봉',
  '2호선': '왕십리 뚝섬 성수 건대입구 용답',
  '5호선': '왕십리 마장',
  '6호선': '새절 응암 역촌 구산',
});
const read = (rows: string) => importFiles(stations, seoulFile(rows));

describe("Seoul's timetable", () => {
  it('puts a train together by line, day type and number, past midnight', async () => {
    const { runs } = await read(`
      1,DAY,0,K1,개봉,24:03:00,
      1,SAT,0,K1,개봉,,06:00:00
      1,DAY,0,K1,구일,24:00:00,24:00:30
      1,SAT,0,K1,구일,06:02:00,
      1,DAY,0,K1,구로,,23:58:00`);
    expect(runs.map((run) => [run.service, callsText(run)])).toEqual([
      [{ dayTypes: ['weekday'] }, '구로 23:58, 구일 24:00-24:00:30, 개봉 24:03'],
      [{ dayTypes: ['saturday'] }, '개봉 06:00, 구일 06:02'],
    ]);
    expect(runs[0]).toMatchObject({ id: 'K1', lineId: 'seoul-1', dataset: { date: '2026-09-01' } });
  });

  it.each([
    ['an express passes', 1, '00:00:00,08:02:00', '구로 08:00, 개봉 08:04'],
    ['an express passes', 1, '08:02:00,00:00:00', '구로 08:00, 개봉 08:04'],
    ['a local train still stops', 0, '00:00:00,08:02:00', '구로 08:00, 구일 08:02, 개봉 08:04'],
  ])('%s (express %i) where its times are %s', async (_, express, times, expected) => {
    const { runs } = await read(`
      1,DAY,${express},K1,구로,,08:00:00
      1,DAY,${express},K1,구일,${times}
      1,DAY,${express},K1,개봉,08:04:00,`);
    expect(runs.map(callsText)).toEqual([expected]);
  });

  it('continues the last line 2 train into 성수, in its own direction and day type', async () => {
    const hop = (
      train: string,
      from: string,
      leaves: string,
      to: string,
      arrives: string,
      day = 'DAY',
    ) => `2,${day},0,${train},${from},,${leaves}\n2,${day},0,${train},${to},${arrives},\n`;
    const { runs } = await read(
      hop('to-depot', '뚝섬', '09:30', '성수', '09:32') +
        hop('in', '뚝섬', '09:33', '성수', '09:35') +
        hop('branch', '성수', '09:35', '용답', '09:38') +
        hop('back', '성수', '09:35', '뚝섬', '09:37') +
        hop('saturday', '성수', '09:35', '건대입구', '09:37', 'SAT') +
        hop('out', '성수', '09:36', '건대입구', '09:38') +
        hop('from-depot', '성수', '09:39', '건대입구', '09:41'),
    );
    expect(
      runs.flatMap(({ id, continuesAs }) => (continuesAs ? [id, continuesAs.id] : [])),
    ).toEqual(['in', 'out']);
  });

  it('carries line 6 round its loop, through 응암 twice', async () => {
    const { runs } = await read(`
      6,DAY,0,6160,새절,,14:05
      6,DAY,0,6160,응암,14:07,
      6,DAY,0,6171,응암,,14:08
      6,DAY,0,6171,응암,14:20,14:21
      6,DAY,0,6171,역촌,14:09,14:10
      6,DAY,0,6171,구산,14:17,14:18
      6,DAY,0,6171,새절,14:22,`);
    expect(callsText(runs[0].continuesAs!)).toBe(
      '응암 14:08, 역촌 14:09-14:10, 구산 14:17-14:18, 응암 14:20-14:21, 새절 14:22',
    );
  });

  it("leaves out line 5's empty trains, and reports what looks wrong", async () => {
    const { runs, report } = await read(`
      5,DAY,0,5902,왕십리,,05:23
      5,DAY,0,5902,마장,05:25,
      2,DAY,0,2001,왕십리,,08:00:00
      2,DAY,0,2001,새역,08:00:10,08:00:20
      2,DAY,0,2001,용답,08:00:30,`);
    expect(runs.map(({ id }) => id)).toEqual(['2001']);
    expect(report).toContain('1  5호선 trains that run empty');
    expect(report).toContain('1  unknown station 새역 on 2호선');
    expect(report).toContain('2호선: no train calls at 뚝섬, 성수, 건대입구');
    expect(report).toContain('2호선: too fast to be true at 왕십리–용답');
  });

  it.each([
    ['1,DAY,0,K1,구로,,08:00\n1,DAY,0,K1,구일,08:02,08:03', 'it looks cut short'],
    ['1,DAY,0,K1,구로,,0.33\n1,DAY,0,K1,구일,0.34,', '"0.33" is not a time'],
    [
      '1,WK,0,K1,구로,,08:00\n1,WK,0,K1,구일,08:02,',
      '1 of its 1 trains are unusable: 1호선 trains for the day type "WK"',
    ],
  ])('refuses %j', async (rows, cause) => {
    await expect(read(rows)).rejects.toThrow(`seoul-metro-timetable-20260901.csv: ${cause}`);
  });

  it('asks for the station list when that is missing', async () => {
    await expect(
      importFiles(seoulFile('1,DAY,0,K1,구로,,08:00\n1,DAY,0,K1,구일,08:02,')),
    ).rejects.toThrow('need stations/kric-stations');
  });
});

describe("Seoul's transfers", () => {
  it.each(['01:12', '1:12:00', '00:01:12'])(
    'lead to the line of the next station, in %s',
    async (time) => {
      const { transfers, report } = await importFiles(
        stations,
        capitalFiles(['2542', '05호선', '마장']),
        seoulFile(`
        2,DAY,0,2001,왕십리,,08:00
        2,DAY,0,2001,뚝섬,08:02,
        5,DAY,0,5001,왕십리,,08:00
        5,DAY,0,5001,마장,08:09,`),
        {
          'rail/seoul-metro-transfers.csv': eucKr(`
          환승시작역,환승시작 호선,하차 열차 방면,하차위치(호차),하차위치(문),환승종료역,소요시간
          왕십리,2,뚝섬 방면,6,1,2542,${time}
          왕십리,2,뚝섬 방면,All,All,2542,`),
        },
      );
      expect(transfers).toEqual([
        {
          fromStopId: 'seoul-2:왕십리',
          toStopId: 'seoul-5:왕십리',
          seconds: 72,
          fromNextStopId: 'seoul-2:뚝섬',
          toNextStopId: 'seoul-5:마장',
          door: '6-1',
        },
      ]);
      expect(report).toContain('1  no walking time');
    },
  );
});
