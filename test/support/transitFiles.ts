import { createReport } from '../../tools/data/report';
import { readTimetable } from '../../tools/transit/readTimetable';
import type { Run } from '../../tools/transit/timetable';
import { eucKr, folderOf, workbook, type Files } from './dataFiles';

export const STATION_HEADER = [
  '역사명',
  '노선명',
  '영문역사명',
  '역위도',
  '역경도',
  '역사도로명주소',
];

/** Made-up positions: each new name lies a kilometre north of the one before. */
export function stationsFile(lines: Record<string, string>): Files {
  const names = [...new Set(Object.values(lines).join(' ').split(' '))];
  const rows = Object.entries(lines).flatMap(([line, stations]) =>
    stations
      .split(' ')
      .map((name) => [name, line, '', 37.5 + names.indexOf(name) * 0.009, 127, '']),
  );
  return { 'stations/kric-stations-20260630.xlsx': workbook({ 역사: [STATION_HEADER, ...rows] }) };
}

type CapitalRow = [code: string, line: string, name: string, lat?: number, english?: string];

export function capitalFiles(...rows: CapitalRow[]): Files {
  const names = rows.map(([STATION_CD, LINE_NUM, STATION_NM, , STATION_NM_ENG = '']) => ({
    STATION_CD,
    LINE_NUM,
    STATION_NM,
    STATION_NM_ENG,
  }));
  const positions = rows.flatMap(([BLDN_ID, , BLDN_NM, LAT]) =>
    LAT ? { BLDN_ID, BLDN_NM, LAT, LOT: '127' } : [],
  );
  return {
    'stations/SearchSTNBySubwayLineInfo.json': JSON.stringify({ rows: names }),
    'stations/subwayStationMaster.json': JSON.stringify({ rows: positions }),
  };
}

export const seoulFile = (rows: string): Files => ({
  'rail/seoul-metro-timetable-20260901.csv': eucKr(
    `호선,주중주말,급행여부,열차코드,역사명,열차도착시간,열차출발시간\n${rows}`,
  ),
});

export const GTFS = {
  'agency.txt': 'agency_name,agency_timezone\n한빛교통,Asia/Seoul',
  'calendar.txt': `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
    week,1,1,1,1,1,0,0,20261001,20271231`,
  'routes.txt': 'route_id,route_short_name,route_type,route_color\nr,한빛선,1,00aa88',
  'stops.txt': `stop_id,stop_name,stop_lat,stop_lon
    a,가람,37.50,127
    b,나루,37.51,127
    c,다솜,37.54,127`,
  'trips.txt': 'route_id,service_id,trip_id\nr,week,t',
  'stop_times.txt': `trip_id,arrival_time,departure_time,stop_id,stop_sequence
    t,08:00:00,08:00:00,a,1
    t,08:02:00,08:02:30,b,2
    t,08:08:00,08:08:00,c,3`,
};

export async function importFiles(...files: Files[]) {
  const report = createReport(() => {});
  const timetable = await readTimetable(folderOf(Object.assign({}, ...files)), report);
  return { ...timetable, report: report.text() };
}

/** `24:05:30`, with no seconds when they are zero. */
export function clock(seconds: number) {
  const parts = [seconds / 3600, (seconds / 60) % 60, ...(seconds % 60 ? [seconds % 60] : [])];
  return parts.map((part) => String(Math.floor(part)).padStart(2, '0')).join(':');
}

/** `강남 14:03-14:04, 역삼 14:06` */
export const callsText = ({ calls }: Run) =>
  calls
    .map(
      ({ stopId, arrival, departure }) =>
        `${stopId.split(':')[1]} ${[...new Set([arrival, departure])].map(clock).join('-')}`,
    )
    .join(', ');
