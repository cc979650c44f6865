import { describe, expect, it } from 'vitest';
import { eucKr } from '../../../test/support/dataFiles';
import { callsText, importFiles, stationsFile } from '../../../test/support/transitFiles';

const stations = stationsFile({
  인천2호선: '검바위 아시아드경기장 서구청',
  대구1호선: '명덕 반월당 중앙로',
  부산3호선: '강서구청 체육공원 대저',
});

describe("Incheon's timetable", () => {
  const csv = `시발역,종착역,순번,검바위,아시아드,서구청,비고
    검바위,서구청,1,23:58:00,00:00:00,00:02:10
    아시아드,서구청,2,,00:10:00,00:12:00,막차`;

  it('wraps past midnight, and takes its days from its data set number', async () => {
    const { runs } = await importFiles(stations, {
      'rail/incheon-20260801/data-go-15051207.csv': csv,
    });
    expect(runs.map(callsText)).toEqual([
      '검바위 23:58, 아시아드경기장 24:00, 서구청 24:02:10',
      '아시아드경기장 24:10, 서구청 24:12',
    ]);
    expect(runs[0]).toMatchObject({
      service: { dayTypes: ['saturday', 'holiday'] },
      dataset: { date: '2026-08-01' },
    });
  });

  it.each([
    ['rail/incheon-20260801/line2.csv', 'line2.csv: its name must hold its data set number'],
    ['rail/incheon/15051207.csv', "incheon: its name must end in the data's date"],
  ])('is refused as %s', async (path, message) => {
    await expect(importFiles(stations, { [path]: csv })).rejects.toThrow(message);
  });
});

it("Daegu's timetable is read whatever the order of its rows and of its two times", async () => {
  const { runs } = await importFiles(stations, {
    'rail/daegu-20260801/up.csv': eucKr(`요일별,역명,구분,1002,1004
      평일(하),명덕1,도착,06:04:00,
      평일(상),반월당1,출발,06:02:00,
      평일(상),반월당1,도착,06:02:25,
      평일(상),중앙로,출발,06:00:00,`),
  });
  expect(runs.map((run) => [run.lineId, callsText(run)])).toEqual([
    ['daegu-1', '중앙로 06:00, 반월당 06:02-06:02:25, 명덕 06:04'],
  ]);
});

describe("Busan's timetable", () => {
  function station(
    code: number,
    name: string,
    items: [train: number, minute: number, end: number][],
    total = items.length,
  ) {
    const xml = items.map(
      ([train, minute, end]) => `<item><trainno>${train}</trainno><hour>05</hour>
        <time>${minute}</time><day>1</day><endcode>${end}</endcode></item>`,
    );
    return {
      [`rail/busan-20260801/${code}-day1.xml`]: eucKr(`<response>
        <body><scode>${code}</scode><line>3</line><sname>${name}</sname>${xml.join('')}</body>
        <totalCount>${total}</totalCount></response>`),
    };
  }

  it('reaches a terminus that lists no arrivals in the time of the way back', async () => {
    const { runs } = await importFiles(
      stations,
      station(315, '강서구청', [
        [3002, 10, 317],
        [3001, 35, 315],
      ]),
      station(316, '체육공원', [
        [3002, 12, 317],
        [3001, 33, 315],
      ]),
      station(317, '대저', [[3001, 30, 315]]),
    );
    expect(runs.map(callsText)).toEqual([
      '강서구청 05:10, 체육공원 05:12, 대저 05:15',
      '대저 05:30, 체육공원 05:33, 강서구청 05:35',
    ]);
  });

  it.each([
    [
      station(315, '강서구청', [[3002, 10, 317]], 300),
      '315-day1.xml: it holds 1 of 300 departures',
    ],
    [
      { 'rail/busan/a.xml': '<response><header>KEY EXPIRED</header></response>' },
      'a.xml: response.body',
    ],
    [{ 'rail/busan/a.xml': '<response><body>' }, /^a.xml: /],
  ])('is refused when a download is partial or failed', async (files, message) => {
    await expect(importFiles(stations, files)).rejects.toThrow(message);
  });
});
