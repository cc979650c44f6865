import { writePack } from '../../functions/src/packs/folder';
import { buildPlacesPack } from '../../tools/places/buildPlacesPack';
import { buildTransitPack } from '../../tools/transit/pack/build';
import { SAMPLE_DATASET } from './dataset';
import { samplePlaces } from './places';
import { sampleRoadPack } from './roads';
import { sampleTimetable } from './timetable';

/** Writes the sample region's packs, through the builders that real data goes through. */
export function buildSamplePacks(outDir: string): void {
  writePack(outDir, 'transit', buildTransitPack(sampleTimetable()));
  writePack(outDir, 'places', buildPlacesPack(samplePlaces(), [SAMPLE_DATASET]));
  writePack(outDir, 'roads', sampleRoadPack());
}
