import { asyncBufferFromFile, parquetReadObjects } from 'hyparquet';
import { z } from 'zod';
import type { Point } from '@/domain/geo';
import { groupBy } from '@/domain/groupBy';
import type { ImportLog } from '../importLog';
import { asDataError, DataError } from '../read/dataError';
import { dateInName, findNewest } from '../read/files';
import type { Entry, Source } from './entry';
import { provinceNames } from './provinces';
import { romanizeAddressPart } from './romanize';
import { isInKorea, meanOf, middleOf, pointInside } from './shapes';

const PROMINENCE = { province: 44, district: 42, wholeDong: 34, dong: 30 };

const polygonSchema = z
  .array(z.array(z.array(z.number()).transform(([lng, lat]): Point => ({ lat, lng }))).min(4))
  .min(1);
const rowSchema = z.object({
  sidonm: z.string().min(1),
  sggnm: z.string().nullable(),
  emdnm: z.string().min(1),
  geometry: z.object({
    coordinates: z
      .union([polygonSchema, z.array(polygonSchema).transform((polygons) => polygons.flat())])
      .refine((rings) => rings.length > 0 && rings.flat().every(isInKorea)),
  }),
});
type Row = z.infer<typeof rowSchema>;
const NEEDED = 'sidonm, sggnm, emdnm and a geometry in degrees';

const area = (name: string, prominence: number, point: Point): Entry => ({
  name,
  nameEn: romanizeAddressPart(name),
  kind: 'area',
  prominence,
  ...point,
});

/** Builds the tree of areas from the 동 up, and lists every area in it. */
function areasOf(rows: Row[]): Entry[] {
  const all: Entry[] = [];

  function parentOf(children: Entry[], name: string, prominence: number): Entry {
    const urban = children.filter((child) => /[구동]$/.test(child.name));
    const parent = area(name, prominence, middleOf(urban.length > 0 ? urban : children));
    for (const child of children) child.parent = parent;
    all.push(...children);
    return parent;
  }

  /** Nobody says 역삼1동 or 역삼2동, so 역삼동 is added beside them. */
  function dongsOf(district: Row[]): Entry[] {
    const dongs = district.map(({ emdnm, geometry: { coordinates: rings } }) => ({
      ...area(emdnm, PROMINENCE.dong, pointInside(rings)),
      rings,
    }));
    const wholes = [...groupBy(dongs, ({ name }) => name.replace(/\d[\d가.·,]*동$/, '동'))]
      .filter(([name, parts]) => parts.every((part) => part.name !== name))
      .map(([name, parts]) => area(name, PROMINENCE.wholeDong, meanOf(parts)));
    return [...dongs, ...wholes];
  }

  /** The file writes a large city and its district as one name: 수원시장안구. */
  const levelsOf = ({ sggnm, sidonm }: Row): string[] =>
    !sggnm || provinceNames(sidonm).aliases?.includes(sggnm)
      ? []
      : sggnm.split(/(?<=^..+시) ?(?=.+구$)/);

  function areasAt(level: number, within: Row[]): Entry[] {
    return [...groupBy(within, (row) => levelsOf(row).at(level))].flatMap(([name, members]) =>
      name ? parentOf(areasAt(level + 1, members), name, PROMINENCE.district) : dongsOf(members),
    );
  }

  for (const [name, members] of groupBy(rows, ({ sidonm }) => sidonm)) {
    const province = parentOf(areasAt(0, members), name, PROMINENCE.province);
    all.push(Object.assign(province, provinceNames(name)));
  }
  return all;
}

/** Every 동 with its boundary, and the districts, cities and provinces that they make up. */
export async function readAreas(folder: string, log: ImportLog): Promise<Source | undefined> {
  const file = findNewest(folder, 'places/emd_*.parquet');
  if (!file) return undefined;
  const published = await asyncBufferFromFile(file.path)
    .then((buffer) => parquetReadObjects({ file: buffer }))
    .catch((error: unknown) => Promise.reject(asDataError(file.name, error)));
  const rows = published.flatMap((row) => rowSchema.safeParse(row).data ?? []);
  if (rows.length === 0) throw new DataError(file.name, `no row has ${NEEDED}`);
  if (rows.length < published.length) {
    log.dropped(file.name, `lacks one of ${NEEDED}`, published.length - rows.length);
  }
  return {
    entries: areasOf(rows),
    dataset: {
      name: '행정동 경계',
      nameEn: 'Administrative boundaries',
      date: dateInName(file),
      credit:
        '통계청 SGIS (sgis.kostat.go.kr), 공공누리 제1유형. 가공: vuski/admdongkor, CC BY 4.0',
    },
  };
}
