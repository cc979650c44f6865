import { deflateSync } from 'node:zlib';
import type { OsmNode, OsmRelation, OsmWay, Tags } from '../../tools/osm/types';

const varint = (value: number): number[] =>
  value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))];
const zigzag = (value: number) => (value < 0 ? -2 * value - 1 : 2 * value);
const number = (field: number, value: number) => [...varint(field * 8), ...varint(value)];
const bytes = (field: number, body: number[] | Buffer) => [
  ...varint(field * 8 + 2),
  ...varint(body.length),
  ...body,
];
const packed = (field: number, values: number[]) => bytes(field, values.flatMap(varint));
const deltas = (values: number[]) => values.map((value, i) => zigzag(value - (values[i - 1] ?? 0)));

function block(type: string, body: number[]) {
  const blob = bytes(3, deflateSync(Buffer.from(body)));
  const header = [...bytes(1, Buffer.from(type)), ...number(3, blob.length)];
  return [0, 0, 0, header.length, ...header, ...blob];
}

interface Content {
  nodes: OsmNode[];
  ways?: OsmWay[];
  relations?: OsmRelation[];
  stampSeconds?: number;
}

/** A small OpenStreetMap PBF file. */
export function pbfOf({ nodes, ways = [], relations = [], stampSeconds = 0 }: Content) {
  const strings = [''];
  const intern = (text = '') => strings.push(text) - 1;
  const tagged = (tags: Tags) => [
    ...packed(2, Object.keys(tags).map(intern)),
    ...packed(3, Object.values(tags).map(intern)),
  ];
  const degrees = (value: number) => zigzag(Math.round(value * 1e7));
  const groups = [
    nodes.flatMap(({ id, lat, lng, tags }) =>
      bytes(
        1,
        [
          number(1, zigzag(id)),
          tagged(tags),
          number(8, degrees(lat)),
          number(9, degrees(lng)),
        ].flat(),
      ),
    ),
    ways.flatMap(({ id, refs, tags }) =>
      bytes(3, [number(1, id), tagged(tags), packed(8, deltas(refs))].flat()),
    ),
    relations.flatMap(({ id, members, tags }) => {
      const roles = members.map(({ role }) => intern(role));
      const refs = deltas(members.map(({ ref }) => ref));
      const types = members.map(({ type }) => ['node', 'way', 'relation'].indexOf(type));
      return bytes(
        4,
        [number(1, id), tagged(tags), packed(8, roles), packed(9, refs), packed(10, types)].flat(),
      );
    }),
  ];
  const table = strings.flatMap((text) => bytes(1, Buffer.from(text)));
  return Uint8Array.from([
    ...block('OSMHeader', number(32, stampSeconds)),
    ...block('OSMData', [...bytes(1, table), ...groups.flatMap((group) => bytes(2, group))]),
  ]);
}
