import { groupBy } from '@/domain/groupBy';
import type { Day } from '@/domain/time';
import type { Dataset } from '@/domain/travel';
import type { ImportLog } from '../../importLog';
import { DataError } from '../../read/dataError';
import { parseDayTypes } from '../dayTypes';
import { inServiceDay } from '../serviceDay';
import { railLine } from '../stations/lines';
import type { Network } from '../stations/network';
import type { DayType, Run } from '../timetable';
import { consistentCalls } from './consistentCalls';

/** A train in its publisher's words, which every rail reader produces. */
export interface Train {
  file: string;
  dataset: Dataset;
  number: string;
  line: string;
  days: string;
  express?: boolean;
  /** In running order. A time may be missing, and may wrap to 0:xx after midnight. */
  calls: TrainCall[];
}

export type UndatedTrain = Omit<Train, 'dataset'>;

export interface TrainCall {
  station: string;
  arrival?: number;
  departure?: number;
}

export interface RailRun extends Run {
  service: { dayTypes: DayType[] };
}

/** For files that list a train's calls in no particular order. */
export function inTimeOrder<Listed extends TrainCall>(calls: Listed[]): Listed[] {
  const timeOf = (call: TrainCall): number => inServiceDay(call.departure ?? call.arrival ?? 0);
  return calls.sort((a, b) => timeOf(a) - timeOf(b));
}

export function lineDataset(spelling: string, date: Day, credit: string): Dataset {
  const { name = spelling, nameEn = name } = railLine(spelling) ?? {};
  return { name: `${name} 시각표`, nameEn: `${nameEn} timetable`, date, credit };
}

function toRun(train: Train, network: Network, log: ImportLog): RailRun | string {
  const line = railLine(train.line);
  if (!line) return `unknown line ${train.line}`;
  const dayTypes = parseDayTypes(train.days);
  if (dayTypes.length === 0) return `${line.name} trains for the day type "${train.days}"`;

  const published = train.calls.flatMap(({ station, arrival, departure = arrival }) => {
    if (departure === undefined) return [];
    const stopId = network.find(line, station)?.id;
    if (stopId)
      return {
        stopId,
        arrival: inServiceDay(arrival ?? departure),
        departure: inServiceDay(departure),
      };
    log.dropped(train.file, `unknown station ${station} on ${line.name}`);
    return [];
  });
  if (published.length < 2) return `${line.name} trains without times at two stations`;
  const calls = consistentCalls(published);
  if (!calls) return `${line.name} trains whose times are out of order`;
  if (calls.length < published.length) {
    const reason = `${line.name} calls whose time contradicts the rest of their train`;
    log.dropped(train.file, reason, published.length - calls.length);
  }
  const { number: id, dataset, express } = train;
  return {
    id,
    lineId: line.id,
    service: { dayTypes },
    dataset,
    calls,
    ...(express && { express }),
  };
}

function runsOfFile(file: string, trains: Train[], network: Network, log: ImportLog): RailRun[] {
  const results = trains.map((train) => toRun(train, network, log));
  const reasons = results.filter((result) => typeof result === 'string');
  if (reasons.length > trains.length / 2) {
    const [[commonest]] = [...groupBy(reasons, String).values()].sort(
      (a, b) => b.length - a.length,
    );
    throw new DataError(
      file,
      `${reasons.length} of its ${trains.length} trains are unusable: ${commonest}`,
    );
  }
  for (const reason of reasons) log.dropped(file, reason);
  return results.filter((result) => typeof result !== 'string');
}

/** Checks each train against the stations, and logs the ones that cannot be used. */
export function toRuns(trains: Train[], network: Network, log: ImportLog): RailRun[] {
  const runs = [...groupBy(trains, ({ file }) => file)].flatMap(([file, ofFile]) =>
    runsOfFile(file, ofFile, network, log),
  );
  // On a line with no Saturday timetable, 휴일 includes Saturdays.
  for (const ofLine of groupBy(runs, ({ lineId }) => lineId).values()) {
    if (ofLine.some(({ service }) => service.dayTypes.includes('saturday'))) continue;
    for (const { service } of ofLine) {
      if (service.dayTypes.includes('holiday')) service.dayTypes.splice(-1, 0, 'saturday');
    }
  }
  return runs;
}
