import { createReadStream, statSync } from 'node:fs';
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { dayOf, SEOUL } from '@/domain/time';
import type { Dataset } from '@/domain/travel';
import { asDataError, DataError } from '../read/dataError';
import { findNewest } from '../read/files';
import { GeometryStore } from './geometryStore';
import type { OsmCollector, OsmRelation, Tags } from './types';

type Item =
  | { type: undefined; osmosis_replication_timestamp: number }
  | { type: 'node'; id: number; lat: number; lon: number; tags?: Tags }
  | { type: 'way'; id: number; refs: number[]; tags?: Tags }
  | { type: 'relation'; id: number; members: OsmRelation['members']; tags?: Tags };

const NOT_A_MAP = 'it is not a whole OpenStreetMap PBF file';
const CHUNK_BYTES = 1 << 20;

function reportingTo(done: TransformCallback, step: () => void): void {
  try {
    step();
  } catch (cause) {
    done(new Error(NOT_A_MAP, { cause }));
  }
}

/** The library throws on a damaged file, where a stream has to report. */
class PbfParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, done: TransformCallback): void {
    reportingTo(done, () => super._transform(chunk, encoding, done));
  }

  override _flush(done: TransformCallback): void {
    reportingTo(done, () => super._flush(done));
  }
}

/** Reads the data folder's newest map once for all collectors. Nothing when it has no map. */
export async function readOsm(
  folder: string,
  collectors: OsmCollector[],
): Promise<Dataset | undefined> {
  const file = findNewest(folder, 'osm/*.pbf', '*.pbf');
  if (!file) return undefined;
  const geometry = new GeometryStore();
  let stampSeconds: number | undefined;

  function take(item: Item): void {
    if (item.type === undefined) {
      stampSeconds = item.osmosis_replication_timestamp;
      return;
    }
    const { id, tags } = item;
    if (item.type === 'node') geometry.addNode(id, item.lat, item.lon);
    if (item.type === 'way') geometry.addWay(id, item.refs);
    if (!tags) return;
    for (const collector of collectors) {
      if (item.type === 'node') collector.node?.({ id, lat: item.lat, lng: item.lon, tags });
      else if (item.type === 'way') collector.way?.({ id, refs: item.refs, tags }, geometry);
      else collector.relation?.({ id, members: item.members, tags }, geometry);
    }
  }

  try {
    const parser = new PbfParser({ withTags: true }, { highWaterMark: 1 });
    await Promise.all([
      parser.forEach((batch: Item[]) => batch.forEach(take)),
      pipeline(createReadStream(file.path, { highWaterMark: CHUNK_BYTES }), parser),
    ]);
  } catch (error) {
    throw asDataError(file.name, error);
  }
  if (stampSeconds === undefined) throw new DataError(file.name, NOT_A_MAP);
  return {
    name: '오픈스트리트맵',
    nameEn: 'OpenStreetMap',
    date: file.date ?? dayOf(stampSeconds * 1000 || statSync(file.path).mtimeMs, SEOUL),
    credit: '© OpenStreetMap contributors, ODbL',
  };
}
