import type { Point } from '@/domain/geo';
import { railLine } from '../../tools/transit/stations/lines';
import type { Line } from '../../tools/transit/timetable';
import { SAMPLE_LINES, type SampleLine } from './lines';

interface SampleStation extends Point {
  name: string;
  nameEn: string;
}

const mentionsOn = ({ stations }: SampleLine): string[][] =>
  stations.split(/,\s+/).map((mention) => mention.split(' '));

/** Positions are written in ten-thousandths of a degree beyond 37° N and 126° E. */
export const samplePoint = (north: string, east: string): Point => ({
  lat: (370_000 + Number(north)) / 10_000,
  lng: (1_260_000 + Number(east)) / 10_000,
});

export const SAMPLE_STATIONS: SampleStation[] = SAMPLE_LINES.flatMap(mentionsOn)
  .filter((words) => words.length > 1)
  .map(([name, ...rest]) => {
    const [north, east] = rest.slice(-2);
    return { name, nameEn: rest.slice(0, -2).join(' '), ...samplePoint(north, east) };
  });

/** By its name with no 역: `신림`. */
export function sampleStation(name: string): SampleStation {
  const station = SAMPLE_STATIONS.find((candidate) => candidate.name === name);
  if (!station) throw new Error(`The sample region has no station named ${name}`);
  return station;
}

export const stationsOn = (line: SampleLine): SampleStation[] =>
  mentionsOn(line).map(([name]) => sampleStation(name));

export function catalogueLine({ number }: SampleLine): Line {
  const line = railLine(`${number}호선`);
  if (!line) throw new Error(`Seoul has no line ${number}`);
  return line;
}
