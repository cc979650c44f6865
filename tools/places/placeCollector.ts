import { metersBetween, pointKey, type Point } from '@/domain/geo';
import type { Named } from '@/domain/travel';
import type { OsmCollector, OsmGeometry, OsmNode, OsmRelation, OsmWay, Tags } from '../osm/types';
import type { Entry, House, StreetAddress } from './entry';
import { mapKind, tradeNames } from './mapKinds';
import { mapNames } from './mapNames';
import { boxAround } from './shapes';
import type { Exit } from './stations';
import { parseStreetAddress } from './streetAddress';

const ROAD_NAME = /^[가-힣\d.·]+(로|길|거리)$/;
const JUNCTION_NAME = /.([삼사오네]거리|교차로|로터리)$/;
const BRAND_TAGS = ['brand', 'brand:ko', 'brand:en'];
const JUNCTION = { kind: 'other', prominence: 7 } as const;

/** The map counts no visitors. An encyclopedia entry, translations and sheer size stand in. */
function fame(tags: Tags, metersAcross: number): number {
  const size = Math.min(8, 2.5 * Math.log2(1 + metersAcross / 100));
  // A chain's shop carries the chain's entry and translations, which say nothing about the shop.
  if (tags.brand) return size + 2;
  const translations = Object.keys(tags).filter((key) => key.startsWith('name:')).length;
  const encyclopedia = tags.wikidata || tags.wikipedia ? 9 : 0;
  return size + encyclopedia + Math.min(7, Math.max(0, translations - 2));
}

/** Gathers the map's named places, roads, building numbers and station exits. */
export class PlaceCollector implements OsmCollector {
  readonly entries: Entry[] = [];
  readonly stretches: (Named & Point)[] = [];
  readonly houses: House[] = [];
  readonly exits: Exit[] = [];
  /** Buildings with an address, which the shops inside them share. */
  readonly buildings: { street: StreetAddress; outline: Point[] }[] = [];
  /** The spellings of a chain's name that one of its shops gives. */
  readonly brands: string[][] = [];

  node({ tags, lat, lng }: OsmNode): void {
    if (tags.railway !== 'subway_entrance') return this.take(tags, () => [{ lat, lng }]);
    const number = /^\d+(-\d+)?/.exec(tags.ref ?? '')?.[0];
    if (number) this.exits.push({ number, lat, lng });
  }

  way({ id, refs, tags }: OsmWay, geometry: OsmGeometry): void {
    const name = tags.highway && tags.name?.replaceAll(' ', '');
    if (!name || !ROAD_NAME.test(name)) return this.take(tags, () => geometry.wayPoints(id));
    const middle = geometry.nodePoint(refs[refs.length >> 1]);
    if (middle) this.stretches.push({ name, nameEn: tags['name:en'], ...middle });
  }

  relation({ members, tags }: OsmRelation, geometry: OsmGeometry): void {
    if (!['multipolygon', 'building', 'site'].includes(tags.type ?? '')) return;
    this.take(tags, () =>
      members.flatMap(({ type, ref }) => (type === 'way' ? geometry.wayPoints(ref) : [])),
    );
  }

  private take(tags: Tags, outline: () => Point[]): void {
    const names = mapNames(tags);
    const isJunction = names && tags.junction && JUNCTION_NAME.test(names.name);
    const sort = names && (isJunction ? JUNCTION : mapKind(tags));
    const street =
      tags['addr:street'] === undefined
        ? undefined
        : parseStreetAddress(`${tags['addr:street']} ${tags['addr:housenumber'] ?? ''}`);
    const points = sort || street ? outline() : [];
    if (points.length === 0) return;

    const { west, south, east, north } = boxAround(points);
    const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
    if (street) this.houses.push({ street, ...centre });
    const isRing = points.length > 3 && pointKey(points[0]) === pointKey(points[points.length - 1]);
    if (street && tags.building && isRing) this.buildings.push({ street, outline: points });
    if (!sort) return;
    if (tags.brand) this.brands.push(BRAND_TAGS.flatMap((tag) => tags[tag] ?? []));
    const metersAcross = metersBetween({ lat: south, lng: west }, { lat: north, lng: east });
    this.entries.push({
      name: names.name,
      nameEn: names.nameEn,
      aliases: [...(names.aliases ?? []), ...tradeNames(tags)],
      kind: sort.kind,
      prominence: sort.prominence + fame(tags, metersAcross),
      lat: centre.lat,
      lng: centre.lng,
      street,
    });
  }
}
