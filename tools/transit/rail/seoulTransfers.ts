import type { ImportLog } from '../../importLog';
import { readCsv } from '../../read/csv';
import type { DataFile } from '../../read/files';
import { railLine } from '../stations/lines';
import { stationCode } from '../stations/listings';
import type { Network } from '../stations/network';
import type { Transfer } from '../timetable';

/** `03:34`. A spreadsheet takes that for hours and minutes, and saves `3:34:00`. */
const MINUTES_AND_SECONDS = /^(?:0?0:)??(\d\d?):(\d\d)(?::00)?$/;

const nextStation = (direction: string): string => direction.replace(/\s*방면$/, '');

export async function readSeoulTransfers(
  file: DataFile,
  network: Network,
  log: ImportLog,
): Promise<Transfer[]> {
  const rows = await readCsv(file.path, {
    encoding: 'euc-kr',
    columns: [
      '환승시작역',
      '환승시작 호선',
      '하차 열차 방면',
      '하차위치(호차)',
      '하차위치(문)',
      '환승종료역',
      '소요시간',
    ],
  });
  const transfers: Transfer[] = [];
  for (const row of rows) {
    const time = MINUTES_AND_SECONDS.exec(row.소요시간);
    const from = network.find(railLine(row['환승시작 호선']), row.환승시작역);
    // 환승종료역 is the station after boarding, and the only thing that names the second line.
    const toNext = network.platforms.find(({ code }) => code === stationCode(row.환승종료역));
    const to = network.platforms.find(
      ({ line, stationId }) => line === toNext?.line && stationId === from?.stationId,
    );
    if (!time) log.dropped(file.name, 'no walking time');
    else if (!from || !to) log.dropped(file.name, `unknown platform at ${row.환승시작역}`);
    else {
      const door = [row['하차위치(호차)'], row['하차위치(문)']].map(Number).join('-');
      transfers.push({
        fromStopId: from.id,
        toStopId: to.id,
        seconds: Number(time[1]) * 60 + Number(time[2]),
        fromNextStopId: network.find(from.line, nextStation(row['하차 열차 방면']))?.id,
        toNextStopId: toNext?.id,
        door: /^[1-9]\d?-[1-4]$/.test(door) ? door : undefined,
      });
    }
  }
  return transfers;
}
