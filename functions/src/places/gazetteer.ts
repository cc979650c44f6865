import type { FoundPlace } from '@/api/schemas/places';
import type { Point } from '@/domain/geo';
import type { Place } from '@/domain/place';
import type { Named } from '@/domain/travel';
import { houseNumberText } from './houseNumber';
import { NameIndex } from './nameIndex';
import { NO_PLACE, type PlacesPack } from './pack';

type Address = Pick<Place, 'address' | 'addressEn'>;

const METERS_PER_LAT = 111_200;
/** At Korea's middle latitude. Ranking needs no more, and it is asked for thousands of places. */
const METERS_PER_LNG = 89_400;
const COUNTRY: Named = { name: '대한민국', nameEn: 'South Korea' };

/** Drops the noise that 32-bit floats have below a metre. */
export const roundedPoint = (lat: number, lng: number): Point => ({
  lat: Math.round(lat * 1e5) / 1e5,
  lng: Math.round(lng * 1e5) / 1e5,
});

export const nearName = ({ name, nameEn }: Named): Named => ({
  name: `${name} 근처`,
  nameEn: `Near ${nameEn ?? name}`,
});

/** Reads places out of the pack by their number. */
export class Gazetteer {
  readonly arrays: PlacesPack['arrays'];
  readonly index: NameIndex;
  private readonly names: Buffer;

  constructor(private readonly pack: PlacesPack) {
    const { names } = pack.arrays;
    this.arrays = pack.arrays;
    this.index = new NameIndex(pack.arrays);
    this.names = Buffer.from(names.buffer, names.byteOffset, names.byteLength);
  }

  kind(place: number): FoundPlace['kind'] {
    return this.pack.meta.kinds[this.arrays.kinds[place]];
  }

  point(place: number): Point {
    return roundedPoint(this.arrays.lats[place], this.arrays.lngs[place]);
  }

  metersFrom(place: number, { lat, lng }: Point): number {
    const north = (this.arrays.lats[place] - lat) * METERS_PER_LAT;
    const east = (this.arrays.lngs[place] - lng) * METERS_PER_LNG;
    return Math.sqrt(north * north + east * east);
  }

  /** With a house number, the name of that building on this road. */
  name(place: number, house = 0): Named {
    const { nameStarts } = this.arrays;
    const text = this.names.toString('utf8', nameStarts[place], nameStarts[place + 1]);
    const [name, nameEn] = text.split('\n');
    if (house === 0) return nameEn ? { name, nameEn } : { name };
    const number = houseNumberText(house);
    return { name: `${name} ${number}`, nameEn: `${number} ${nameEn || name}` };
  }

  /** The address of whatever lies in this area or on this road. */
  addressIn(parent: number, house = 0): Address {
    const parts = parent === NO_PLACE ? [COUNTRY] : [];
    for (let part = parent; part !== NO_PLACE; part = this.arrays.parents[part]) {
      parts.push(this.name(part, part === parent ? house : 0));
    }
    return {
      address: parts.reduce((rest, { name }) => `${name} ${rest}`, '').trimEnd(),
      addressEn: parts.map(({ name, nameEn }) => nameEn ?? name).join(', '),
    };
  }

  describe(place: number): FoundPlace {
    const { meta, arrays } = this.pack;
    const lines = meta.stationLines[place]?.map((line) => meta.lines[line]);
    return Object.assign(
      this.name(place),
      this.addressIn(arrays.parents[place], arrays.numbers[place]),
      this.point(place),
      { kind: this.kind(place), ...(lines && { lines }) },
    );
  }
}
