import { beforeAll, describe, expect, it } from 'vitest';
import { metersBetween } from '@/domain/geo';
import { silentLog } from '../../tools/importLog';
import { readGtfs } from '../../tools/transit/gtfs/readGtfs';
import { nameKey } from '../../tools/transit/stations/names';
import { readStations, type Station } from '../../tools/transit/stations/readStations';
import { dataFolder, hasData, hasReference, realTimetable, referenceFile } from './data';

describe.skipIf(!hasData)('the real stations', () => {
  let stations: Station[];
  beforeAll(async () => {
    stations = await readStations(dataFolder, silentLog, realTimetable());
  });
  const linesAt = (wanted: string) =>
    stations
      .filter(({ name }) => name === wanted)
      .map(({ lines }) => lines.map(({ name }) => name).join('+'));

  it('all have an English name, and nearly all an address', () => {
    expect(stations.length).toBeGreaterThan(900);
    expect(stations.filter(({ nameEn }) => !/^[A-Z]/.test(nameEn ?? ''))).toEqual([]);
    expect(stations.filter(({ address }) => !address).length).toBeLessThan(5);
    expect(stations.find(({ name }) => name === '강남')?.nameEn).toBe('Gangnam');
  });

  it('keep namesakes apart and join interchanges', () => {
    expect(linesAt('양평')).toEqual(['5호선', '경의중앙선']);
    expect(linesAt('신촌')).toEqual(['2호선', '경의중앙선']);
    expect(linesAt('시청')).toEqual(['1호선+2호선', '부산 1호선', '대전 1호선']);
    expect(linesAt('동래')).toEqual(['부산 1호선+부산 4호선', '동해선']);
    expect(linesAt('총신대입구')).toEqual(['4호선+7호선']);
    expect(linesAt('서울역')).toEqual(['1호선+4호선+공항철도+경의중앙선+GTX-A']);
  });

  it.skipIf(!hasReference)("lie within 400 m of KTDB's, with 양원, 마곡 and 이촌", async () => {
    const ktdb = await readGtfs(referenceFile('ktdb-subway-gtfs.zip'), silentLog);
    expect([ktdb.stops.length, ktdb.runs.length]).toEqual([740, 8179]);
    const theirs = ktdb.stops.map((stop) => ({ ...stop, key: nameKey(stop.name) }));
    const compared = realTimetable()
      .stops.filter(({ stationId, lat }) => stationId && lat > 36.7)
      .flatMap((stop) => {
        const key = nameKey(stop.name);
        const distances = theirs
          .filter((other) => other.key === key)
          .map((other) => metersBetween(stop, other));
        return distances.length > 0 ? { id: stop.id, meters: Math.min(...distances) } : [];
      });
    expect(compared.length).toBeGreaterThan(700);
    expect(compared.map(({ id }) => id)).toEqual(
      expect.arrayContaining(['gyeongui-jungang:양원', 'seoul-5:마곡', 'seoul-4:이촌']),
    );
    expect(compared.filter(({ meters }) => meters > 400)).toEqual([]);
  });
});
