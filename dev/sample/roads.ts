import type { RoadPack } from '../../functions/src/travel/road/pack';
import { silentLog } from '../../tools/importLog';
import { buildRoadPack } from '../../tools/road/buildRoadPack';
import { weekOf, type Speeds } from '../../tools/road/speedTable';
import type { MappedWay } from '../../tools/road/streetCollector';
import { SAMPLE_DATASET } from './dataset';
import { JUNCTIONS } from './roadsJunctions';
import { BRIDGES, EXPRESSWAYS, STREETS } from './roadsRoutes';

// A little under real speeds, because these roads run straight from junction to junction.
const KINDS = [
  { roads: EXPRESSWAYS, tags: { highway: 'trunk' }, week: weekOf(65, 38) },
  { roads: BRIDGES, tags: { highway: 'primary', bridge: 'yes' }, week: weekOf(45, 28) },
  { roads: STREETS, tags: { highway: 'primary' }, week: weekOf(29, 20) },
];

/** Seoul's main roads, each of them one link, so that live speeds can name it. */
export function sampleRoadPack(): RoadPack {
  const junctionNames = Object.keys(JUNCTIONS);
  const ways: MappedWay[] = [];
  const speeds: Speeds = { links: new Map(), ways: new Map(), classes: new Map() };
  for (const { roads, tags, week } of KINDS) {
    for (const [name, nameEn, route] of roads) {
      const id = ways.length + 1;
      const junctions = route.split(' ');
      ways.push({
        id,
        refs: junctions.map((junction) => junctionNames.indexOf(junction)),
        points: junctions
          .map((junction) => JUNCTIONS[junction])
          .map(([lat, lng]) => ({ lat, lng })),
        tags: { ...tags, name, 'name:en': nameEn },
      });
      const links = junctions.slice(1).map(() => name);
      speeds.ways.set(id, { forward: links, backward: links });
      speeds.links.set(name, week);
    }
  }
  const pack = buildRoadPack({ ways, restrictions: [] }, speeds, SAMPLE_DATASET, silentLog);
  if (!pack) throw new Error('The sample region has no roads');
  return pack;
}
