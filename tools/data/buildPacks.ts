import { statSync } from 'node:fs';
import type { CreditedPack, PackName } from '../../functions/src/packs/folder';
import { createWalker } from '../../functions/src/travel/walk/walker';
import { silentLog, type ImportLog } from '../importLog';
import { readOsm } from '../osm/readOsm';
import { importPlaces } from '../places/importPlaces';
import { PlaceCollector } from '../places/placeCollector';
import { DataError } from '../read/dataError';
import { buildRoadPack } from '../road/buildRoadPack';
import { buildWalkPack } from '../road/buildWalkPack';
import { readSpeeds } from '../road/readSpeeds';
import { StreetCollector } from '../road/streetCollector';
import { buildTransitPack } from '../transit/pack/build';
import { readTimetable } from '../transit/readTimetable';
import { readStations } from '../transit/stations/readStations';

export type Packs = Partial<Record<PackName, CreditedPack>>;

/** Every pack that the folder has sources for. Nothing is written. */
export async function buildPacks(folder: string, log: ImportLog): Promise<Packs> {
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new DataError(folder, `there is no folder at ${folder}`);
  }
  const timetable = await readTimetable(folder, log);

  const streets = new StreetCollector();
  const mapPlaces = new PlaceCollector();
  log.progress('Reading the map');
  const map = await readOsm(folder, [streets, mapPlaces]);
  if (!map) log.covered('Skipped: no osm/*.pbf');
  const roads = map && buildRoadPack(streets, await readSpeeds(folder, log), map, log);
  const walk = map && buildWalkPack(streets, map, log);

  let transit;
  if (timetable.stops.length > 0) {
    log.progress('Joining stops and stations on foot');
    transit = buildTransitPack(timetable, {
      entrances: streets.entrances,
      walker: createWalker(walk),
    });
  }

  // The timetable has already reported on the station files.
  const stations = await readStations(folder, silentLog, timetable);
  const places = await importPlaces(folder, { stations, mapPlaces, map }, log);

  const packs = { transit, roads, walk, places };
  if (Object.values(packs).some(Boolean)) return packs;
  throw new DataError(folder, 'it holds none of the files that docs/data.md lists');
}
