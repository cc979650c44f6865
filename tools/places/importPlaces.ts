import { pointKey, type Point } from '@/domain/geo';
import { groupBy } from '@/domain/groupBy';
import type { Dataset } from '@/domain/travel';
import { boundaryFinder } from '../../functions/src/places/boundaries';
import type { PlacesPack } from '../../functions/src/places/pack';
import type { ImportLog } from '../importLog';
import type { Station } from '../transit/stations/readStations';
import { buildBoundaries } from './buildBoundaries';
import { buildPlacesPack } from './buildPlacesPack';
import { completeMapPlaces } from './completeMapPlaces';
import type { Entry } from './entry';
import { mergeDuplicates } from './merge';
import type { PlaceCollector } from './placeCollector';
import { readAreas } from './readAreas';
import { readLists } from './readLists';
import { RoadBook } from './roads';
import { middleOf } from './shapes';
import { exitEntries, stationDataset, stationEntry } from './stations';

interface AlreadyRead {
  stations: Station[];
  mapPlaces: PlaceCollector;
  /** The map's credit, where there was a map. */
  map: Dataset | undefined;
}

/** About 400 m. Boundaries are simplified, so a pier or a shore can fall just outside them. */
const SHORE_DEGREES = 0.004;
const AROUND = [0, 1, -1].flatMap((north) => [0, 1, -1].map((east) => ({ north, east })));

function dongFinder(areas: Entry[]): (point: Point) => Entry | undefined {
  const dongs = areas.filter(({ rings }) => rings);
  const boundaryAt = boundaryFinder(buildBoundaries(dongs.map(({ rings = [] }) => rings)));
  return ({ lat, lng }) => {
    for (const { north, east } of AROUND) {
      const found = boundaryAt({
        lat: lat + north * SHORE_DEGREES,
        lng: lng + east * SHORE_DEGREES,
      });
      if (found !== undefined) return dongs[found];
    }
    return undefined;
  };
}

/**
 * Hangs each place on its road or in its 동, and gives the roads. The district comes from the
 * position, because sources spell it in many ways or name one that no longer exists.
 */
function assignAddresses(
  places: Entry[],
  areas: Entry[],
  { stretches, houses }: PlaceCollector,
): Entry[] {
  const dongAt = dongFinder(areas);
  const book = new RoadBook();
  for (const stretch of stretches) {
    const road = book.addStretch(dongAt(stretch)?.parent, stretch.name, stretch);
    road.nameEn = stretch.nameEn ?? road.nameEn;
  }
  for (const house of houses) book.addHouse(dongAt(house)?.parent, house);
  for (const place of places) {
    const { street, lat, lng, kind } = place;
    place.dong = dongAt(place);
    const district = place.dong?.parent;
    if (kind === 'area') place.parent = district;
    else place.parent = street ? book.addHouse(district, { street, lat, lng }) : place.dong;
  }
  return book.finish().map((road) => Object.assign(road, { dong: dongAt(road) }));
}

/**
 * The middle of a 동 may be a hilltop or a river, so it moves to the middle of the places in it,
 * and so does a district that was placed at that 동.
 */
function moveToWherePeopleAre(areas: Entry[], places: Entry[]): void {
  const byPosition = groupBy(areas, pointKey);
  for (const [dong, members] of groupBy(places, (place) => place.dong)) {
    const middle = middleOf(members);
    for (const area of (dong && byPosition.get(pointKey(dong))) ?? []) Object.assign(area, middle);
  }
}

function report(entries: Entry[], merged: number, log: ImportLog): void {
  const count = (items: unknown[]): string => items.length.toLocaleString('en');
  const kinds = [...groupBy(entries, ({ kind }) => (kind === 'address' ? 'road' : kind))];
  const byKind = kinds.map(([kind, members]) => `${kind} ${count(members)}`).join(', ');
  log.covered(`Places: ${count(entries)} (${byKind})`);
  log.covered(`Building numbers: ${count(entries.flatMap(({ houses = [] }) => houses))}`);
  log.covered(`Duplicate places merged: ${merged.toLocaleString('en')}`);
}

/** Builds the places pack from whichever sources there are. Nothing when there are none. */
export async function importPlaces(
  folder: string,
  { stations, mapPlaces, map }: AlreadyRead,
  log: ImportLog,
): Promise<PlacesPack | undefined> {
  log.progress('Reading boundaries, schools, clinics and apartments');
  const boundaries = await readAreas(folder, log);
  const lists = await readLists(folder, log);
  const areas = boundaries?.entries ?? [];

  log.progress('Merging places');
  const stops = stations.map(stationEntry);
  const others = [
    ...exitEntries(mapPlaces.exits, stops),
    ...lists.flatMap(({ entries }) => entries),
    ...completeMapPlaces(mapPlaces).sort((a, b) => b.prominence - a.prominence),
  ];
  const places = mergeDuplicates([...areas, ...stops], others);
  const entries = [...places, ...assignAddresses(places.slice(areas.length), areas, mapPlaces)];
  if (entries.length === 0) return undefined;
  moveToWherePeopleAre(areas, places);
  report(entries, areas.length + stops.length + others.length - places.length, log);

  log.progress('Indexing place names');
  const datasets = [
    map,
    stationDataset(folder),
    boundaries?.dataset,
    ...lists.map(({ dataset }) => dataset),
  ];
  return buildPlacesPack(
    entries,
    datasets.filter((dataset) => dataset !== undefined),
  );
}
