import { metersBetween } from '@/domain/geo';
import type { Call, DayType, Run, Stop, Timetable } from '../../tools/transit/timetable';
import { SAMPLE_DATASET } from './dataset';
import { SAMPLE_LINES, type SampleLine } from './lines';
import { catalogueLine, stationsOn } from './stations';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

const FIRST_TRAIN = 5.5 * HOUR;
/** When the last trains stop, wherever they have got to. */
const SERVICES: { dayTypes: DayType[]; closes: number; rushHours: number[] }[] = [
  { dayTypes: ['weekday'], closes: 25 * HOUR, rushHours: [7, 8, 17, 18] },
  { dayTypes: ['saturday', 'holiday'], closes: 24.25 * HOUR, rushHours: [] },
];
type Service = (typeof SERVICES)[number];

const LATE_EVENING = 22 * HOUR;
const LATE_HEADWAY_FACTOR = 1.5;
const DWELL_SECONDS = 30;
const START_AND_STOP_SECONDS = 30;
const METERS_PER_SECOND = 18;

function stopsOn(line: SampleLine): Stop[] {
  const { id } = catalogueLine(line);
  return stationsOn(line).map((station) => ({
    ...station,
    id: `${id}:${station.name}`,
    stationId: station.name,
  }));
}

/** The calls of a train that leaves the first stop at second 0. */
function callsAlong(stops: Stop[]): Call[] {
  let departure = 0;
  return stops.map((stop, index) => {
    if (index === 0) return { stopId: stop.id, arrival: 0, departure };
    const riding = metersBetween(stops[index - 1], stop) / METERS_PER_SECOND;
    const arrival = departure + START_AND_STOP_SECONDS + Math.round(riding / 30) * 30;
    departure = arrival + DWELL_SECONDS;
    return { stopId: stop.id, arrival, departure };
  });
}

function headwayAt(second: number, { headway }: SampleLine, { rushHours }: Service): number {
  if (rushHours.includes(Math.floor(second / HOUR))) return headway.rush * MINUTE;
  return headway.usual * MINUTE * (second >= LATE_EVENING ? LATE_HEADWAY_FACTOR : 1);
}

/** As on the real lines, the first trains start, and the last ones end, all along the line. */
function runsAlong(line: SampleLine, stops: Stop[], service: Service, idPrefix: string): Run[] {
  const pattern = callsAlong(stops);
  const lineId = catalogueLine(line).id;
  const runs: Run[] = [];
  let start = FIRST_TRAIN - pattern[pattern.length - 1].arrival;
  for (; start < service.closes; start += headwayAt(start, line, service)) {
    const calls = pattern
      .map(({ stopId, arrival, departure }) => ({
        stopId,
        arrival: start + arrival,
        departure: start + departure,
      }))
      .filter(({ arrival }) => arrival >= FIRST_TRAIN && arrival <= service.closes);
    if (calls.length < 2) continue;
    const id = `${idPrefix}-${service.dayTypes[0]}-${runs.length + 1}`;
    runs.push({
      id,
      lineId,
      service: { dayTypes: service.dayTypes },
      dataset: SAMPLE_DATASET,
      calls,
    });
  }
  return runs;
}

/** Each train that sets out round the loop is the one that last came in. */
function joinLaps(runs: Run[], stopId: string): void {
  const lastCall = ({ calls }: Run): Call => calls[calls.length - 1];
  const arrivals = runs.filter((run) => lastCall(run).stopId === stopId).reverse();
  for (const next of runs.filter(({ calls }) => calls[0].stopId === stopId)) {
    const last = arrivals.find((run) => lastCall(run).departure <= next.calls[0].departure);
    if (last) last.continuesAs ??= next;
  }
}

function runsOn(line: SampleLine, index: number): Run[] {
  const stops = stopsOn(line);
  const outward = line.loop ? [...stops, stops[0]] : stops;
  return Object.entries({ out: outward, back: [...outward].reverse() }).flatMap(([way, path]) =>
    SERVICES.flatMap((service) => {
      const runs = runsAlong(line, path, service, `sample-${index + 1}-${way}`);
      if (line.loop) joinLaps(runs, stops[0].id);
      return runs;
    }),
  );
}

export function sampleTimetable(): Timetable {
  const stops = new Map(SAMPLE_LINES.flatMap(stopsOn).map((stop) => [stop.id, stop]));
  return {
    lines: [...new Set(SAMPLE_LINES.map(catalogueLine))],
    stops: [...stops.values()],
    runs: SAMPLE_LINES.flatMap(runsOn),
    headwayRoutes: [],
    transfers: [],
  };
}
