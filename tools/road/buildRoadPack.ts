import { metersBetween } from '@/domain/geo';
import type { Dataset, Named } from '@/domain/travel';
import type { RoadPack } from '../../functions/src/travel/road/pack';
import type { ImportLog } from '../importLog';
import { findHubs } from './hubs';
import { landmarkTables } from './landmarkTables';
import type { Street } from './network/draft';
import { restrictTurns } from './network/restrictTurns';
import { splitStreets } from './network/splitStreets';
import { toNetwork } from './network/toNetwork';
import { ROAD_CLASSES, speedTable, type RoadClass, type Speeds, type WayLinks } from './speedTable';
import type { MappedWay, StreetMap } from './streetCollector';
import { carsCanStop, drivingDirections, roadClassOf } from './tags';

const MOST_ROAD_NAMES = 0xffff;
const NO_SPEEDS: Speeds = { links: new Map(), ways: new Map(), classes: new Map() };
const MAP = 'OpenStreetMap';

interface Road extends MappedWay {
  roadClass: RoadClass;
  links?: WayLinks;
}

function roadsOf(ways: MappedWay[], speeds: Speeds): Road[] {
  return ways.flatMap((way) => {
    const roadClass = roadClassOf(way.tags);
    if (!roadClass) return [];
    const links = speeds.ways.get(way.id);
    // A way redrawn since it was joined to its links may no longer have those segments.
    const fits = links && Math.max(links.forward.length, links.backward.length) < way.refs.length;
    return { ...way, roadClass, links: fits ? links : undefined };
  });
}

/** The link that covers most of a stretch, unless more of it is unmeasured. */
function linkBetween({ links, points }: Road, from: number, to: number): string | undefined {
  if (!links) return undefined;
  const bySegment = from < to ? links.forward : links.backward;
  const meters = new Map<string | undefined, number>();
  for (let i = Math.min(from, to); i < Math.max(from, to); i++) {
    const link = bySegment[i];
    meters.set(link, (meters.get(link) ?? 0) + metersBetween(points[i], points[i + 1]));
  }
  return [...meters].sort((a, b) => b[1] - a[1])[0][0];
}

function classesOfLinks(roads: Road[]): Map<string, RoadClass> {
  const classes = new Map<string, RoadClass>();
  for (const { links, roadClass } of roads) {
    if (!links) continue;
    for (const id of [...links.forward, ...links.backward]) if (id) classes.set(id, roadClass);
  }
  return classes;
}

function toStreets(roads: Road[], linkIds: string[]): Street[] {
  const profiles = new Map<string | undefined, number>(linkIds.map((id, index) => [id, index]));
  return roads.map((road) => ({
    id: road.id,
    refs: road.refs,
    points: road.points,
    ...drivingDirections(road.tags),
    hasDoors: carsCanStop(road.tags),
    profileOf: (from, to) =>
      profiles.get(linkBetween(road, from, to)) ??
      linkIds.length + ROAD_CLASSES.indexOf(road.roadClass),
  }));
}

/** Back streets are left unnamed: nobody knows a route by them, and they have most of the names. */
function nameRoads(roads: Road[]): { roadNames: Named[]; nameByWay: Map<number, number> } {
  const roadNames: Named[] = [];
  const numbers = new Map<string, number>();
  const nameByWay = new Map<number, number>();
  for (const { id, tags, roadClass } of roads) {
    const name = tags['name:ko'] ?? tags.name;
    if (!name || roadClass === 'local' || roadClass === 'lane') continue;
    if (!numbers.has(name) && numbers.size === MOST_ROAD_NAMES) continue;
    const number = numbers.get(name) ?? roadNames.push({ name });
    numbers.set(name, number);
    roadNames[number - 1].nameEn ??= tags['name:en'];
    nameByWay.set(id, number);
  }
  return { roadNames, nameByWay };
}

/** Nothing when the map has no roads. */
export function buildRoadPack(
  { ways, restrictions }: StreetMap,
  measured: Speeds | undefined,
  map: Dataset,
  log: ImportLog,
): RoadPack | undefined {
  log.progress('Building the road graph');
  const speeds = measured ?? NO_SPEEDS;
  const roads = roadsOf(ways, speeds);
  const classByLink = classesOfLinks(roads);
  const linkIds = [...classByLink.keys()];
  const split = splitStreets(toStreets(roads, linkIds));
  const restricted = restrictTurns(split, split.nodeByRef, restrictions);
  const { network, draft } = toNetwork(restricted);
  if (draft.arcs.length === 0) return undefined;

  const count = (value: number): string => value.toLocaleString('en');
  log.covered(
    `Roads: ${count(draft.points.length)} nodes, ${count(restricted.applied)} turn restrictions, ` +
      `${count(linkIds.length)} links with measured speeds`,
  );
  const joinedWays = roads.filter(({ links }) => links).length;
  const losses: Parameters<ImportLog['dropped']>[] = [
    [MAP, 'stretch of road cut off from the rest', restricted.arcs.length - draft.arcs.length],
    [MAP, 'restriction of a turn that cars cannot make', restrictions.length - restricted.applied],
    ['Road speeds', 'way changed or gone since the join', speeds.ways.size - joinedWays],
  ];
  for (const [source, reason, rows = 0] of losses) if (rows > 0) log.dropped(source, reason, rows);

  const { usualSpeed, slowSpeed } = speedTable(classByLink, speeds);
  const { roadNames, nameByWay } = nameRoads(roads);
  const hubs = findHubs(draft);
  return {
    meta: { datasets: speeds.dataset ? [map, speeds.dataset] : [map], linkIds, roadNames },
    arrays: {
      ...network,
      roadName: new Uint16Array(draft.arcs.map(({ street }) => nameByWay.get(street.id) ?? 0)),
      usualSpeed,
      slowSpeed,
      ...hubs,
      landmarks: landmarkTables(draft, hubs.hubNode, usualSpeed),
    },
  };
}
