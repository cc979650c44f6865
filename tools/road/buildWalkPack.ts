import type { Dataset } from '@/domain/travel';
import { FOOT_KMH, type WalkPack } from '../../functions/src/travel/walk/pack';
import type { ImportLog } from '../importLog';
import type { Street } from './network/draft';
import { splitStreets } from './network/splitStreets';
import { toNetwork } from './network/toNetwork';
import type { MappedWay, StreetMap } from './streetCollector';
import { footKindOf, isAtGroundLevel } from './tags';

const FOOT_KINDS = Object.keys(FOOT_KMH);

function toStreet({ id, refs, points, tags }: MappedWay): Street | [] {
  const kind = footKindOf(tags);
  if (!kind) return [];
  const profile = FOOT_KINDS.indexOf(kind);
  const hasDoors = isAtGroundLevel(tags);
  return { id, refs, points, forward: true, backward: true, hasDoors, profileOf: () => profile };
}

/** Nothing when the map has nowhere to walk. */
export function buildWalkPack(
  { ways }: StreetMap,
  map: Dataset,
  log: ImportLog,
): WalkPack | undefined {
  log.progress('Building the foot graph');
  const whole = splitStreets(ways.flatMap(toStreet));
  const { network, draft } = toNetwork(whole);
  if (draft.arcs.length === 0) return undefined;
  log.covered(`Footpaths: ${draft.points.length.toLocaleString('en')} nodes`);
  const cutOff = (whole.arcs.length - draft.arcs.length) / 2;
  if (cutOff > 0) log.dropped('OpenStreetMap', 'stretch of path cut off from the rest', cutOff);
  return { meta: { datasets: [map] }, arrays: network };
}
