import type { Line } from '../timetable';

type Entry = [id: string, name: string, nameEn: string, color: string, otherSpellings?: string];

// Korail files its stations under the track they stand on, so line 1 is also 경부, 경인 and so on.
const ENTRIES: Entry[] = [
  ['seoul-1', '1호선', 'Line 1', '#0052A4', '경부 경인 경원 장항'],
  ['seoul-2', '2호선', 'Line 2', '#00A84D'],
  ['seoul-3', '3호선', 'Line 3', '#EF7C1C', '일산'],
  ['seoul-4', '4호선', 'Line 4', '#00A5DE', '안산과천 진접'],
  ['seoul-5', '5호선', 'Line 5', '#996CAC'],
  ['seoul-6', '6호선', 'Line 6', '#CD7C2F'],
  ['seoul-7', '7호선', 'Line 7', '#747F00'],
  ['seoul-8', '8호선', 'Line 8', '#E6186C'],
  ['seoul-9', '9호선', 'Line 9', '#BDB092'],
  ['shinbundang', '신분당선', 'Shinbundang Line', '#D4003B'],
  ['airport', '공항철도', 'Airport Railroad', '#0090D2', '인천국제공항'],
  ['suin-bundang', '수인분당선', 'Suin–Bundang Line', '#F5A200', '수인 분당'],
  ['gyeongui-jungang', '경의중앙선', 'Gyeongui–Jungang Line', '#77C4A3', '경의'],
  ['gyeongchun', '경춘선', 'Gyeongchun Line', '#0C8E72'],
  ['gyeonggang', '경강선', 'Gyeonggang Line', '#003DA5'],
  ['seohae', '서해선', 'Seohae Line', '#81A914'],
  ['ui', '우이신설선', 'Ui–Sinseol Line', '#B0CE18'],
  ['sillim', '신림선', 'Sillim Line', '#6789CA'],
  ['gimpo', '김포골드라인', 'Gimpo Goldline', '#A17800', '김포'],
  ['uijeongbu', '의정부경전철', 'Uijeongbu Light Rail', '#FDA600'],
  ['everline', '에버라인', 'EverLine', '#56AD2D', '용인'],
  ['gtx-a', 'GTX-A', 'GTX-A', '#9A6292'],
  ['incheon-1', '인천 1호선', 'Incheon Line 1', '#7CA8D5', '인천'],
  ['incheon-2', '인천 2호선', 'Incheon Line 2', '#ED8B00'],
  ['busan-1', '부산 1호선', 'Busan Line 1', '#F06A00'],
  ['busan-2', '부산 2호선', 'Busan Line 2', '#81BF48'],
  ['busan-3', '부산 3호선', 'Busan Line 3', '#BB8C00'],
  ['busan-4', '부산 4호선', 'Busan Line 4', '#217DCB'],
  ['busan-gimhae', '부산김해경전철', 'Busan–Gimhae Light Rail', '#8652A1'],
  ['donghae', '동해선', 'Donghae Line', '#0054A6'],
  ['daegu-1', '대구 1호선', 'Daegu Line 1', '#D93F5C'],
  ['daegu-2', '대구 2호선', 'Daegu Line 2', '#00AA80'],
  ['daegu-3', '대구 3호선', 'Daegu Line 3', '#FFB100'],
  ['daegyeong', '대경선', 'Daegyeong Line', '#0054A6'],
  ['daejeon-1', '대전 1호선', 'Daejeon Line 1', '#007448'],
  ['gwangju-1', '광주 1호선', 'Gwangju Line 1', '#009088'],
];

/** `01호선`, `1` and `서울 도시철도 1호선` all come to `1`. */
const lineKey = (spelling: string): string =>
  spelling.replace(/\s|수도권|서울|(경량)?도시철도|광역철도|지하철|경전철|호?선$|^0|\.0$/g, '');

const LINES = new Map(
  ENTRIES.flatMap(([id, name, nameEn, color, otherSpellings]) => {
    const line: Line = { id, name, nameEn, color, kind: 'rail' };
    const spellings = [name, ...(otherSpellings?.split(' ') ?? [])];
    return spellings.map((spelling) => [lineKey(spelling), line] as const);
  }),
);

export const RAIL_LINES: Line[] = [...new Set(LINES.values())];

/** The line that a publisher means, however it spells it. */
export function railLine(spelling: string): Line | undefined {
  return LINES.get(lineKey(spelling));
}
