import type { Entry } from '../../tools/places/entry';
import { RoadBook } from '../../tools/places/roads';
import { romanizeAddressPart } from '../../tools/places/romanize';
import { meanOf } from '../../tools/places/shapes';
import { stationEntry } from '../../tools/places/stations';
import { parseStreetAddress } from '../../tools/places/streetAddress';
import { SAMPLE_DISTRICTS } from './districts';
import { SAMPLE_LANDMARKS } from './landmarks';
import { SAMPLE_LINES } from './lines';
import { catalogueLine, samplePoint, sampleStation, stationsOn } from './stations';

const PROMINENCE = { area: 30, landmark: 40, cafe: 10 };

const area = (name: string, nameEn: string, stations: string[], parent?: Entry): Entry => ({
  name,
  nameEn,
  kind: 'area',
  prominence: PROMINENCE.area,
  parent,
  ...meanOf(stations.map(sampleStation)),
});

function areasAndStations(): Entry[] {
  const seoul = { ...area('서울', 'Seoul', ['시청']), aliases: ['서울특별시', '서울시'] };
  const gyeonggi = { ...area('경기', 'Gyeonggi-do', ['철산']), aliases: ['경기도'] };
  const routes = SAMPLE_LINES.map((line) => ({ line: catalogueLine(line), on: stationsOn(line) }));
  const districts = Object.entries(SAMPLE_DISTRICTS).flatMap(([name, list]) => {
    const names = list.split(/\s+/);
    const province = name.endsWith('구') ? seoul : gyeonggi;
    const parent = area(name, romanizeAddressPart(name), names, province);
    const stations = names.map(sampleStation).map((station) => {
      const lines = routes.filter(({ on }) => on.includes(station)).map(({ line }) => line);
      return { ...stationEntry({ ...station, lines, aliases: [], address: '' }), parent };
    });
    return [parent, ...stations];
  });
  return [seoul, gyeonggi, ...districts];
}

export function samplePlaces(): Entry[] {
  const entries = areasAndStations();
  const roads = new RoadBook();

  function landmark(kind: Entry['kind'], row: string): Entry {
    const [names, nameEn, position, address] = row.trim().split(' | ');
    const [name, ...aliases] = names.split(', ');
    const [north, east] = position.split(' ');
    const point = samplePoint(north, east);
    const district = entries.find((entry) => entry.name === address.split(' ')[0]);
    const street = parseStreetAddress(address);
    const parent = street ? roads.addHouse(district, { street, ...point }) : district;
    const prominence = kind === 'food' ? PROMINENCE.cafe : PROMINENCE.landmark;
    return { name, nameEn, aliases, kind, prominence, street, parent, ...point };
  }

  const landmarks = Object.entries(SAMPLE_LANDMARKS).flatMap(([kind, rows]) =>
    rows
      .trim()
      .split('\n')
      .map((row) => landmark(kind as Entry['kind'], row)),
  );
  return [...entries, ...landmarks, ...roads.finish()];
}
