import type { Point } from '@/domain/geo';
import { groupBy } from '@/domain/groupBy';
import type { Entry, House } from './entry';
import { romanizeAddressPart } from './romanize';
import { middleOf } from './shapes';

const PROMINENCE = { lane: 6, road: 14, boulevard: 22 };

function roadProminence(name: string): number {
  if (name.endsWith('대로')) return PROMINENCE.boulevard;
  return /\d/.test(name) ? PROMINENCE.lane : PROMINENCE.road;
}

/** Gathers roads and their buildings. As in an address, a road belongs to one district. */
export class RoadBook {
  private readonly byDistrict = new Map<Entry | undefined, Map<string, Entry>>();
  private readonly points = new Map<Entry, Point[]>();

  /** Notes that the road passes this point. */
  addStretch(district: Entry | undefined, name: string, { lat, lng }: Point): Entry {
    const roads = this.byDistrict.get(district) ?? new Map<string, Entry>();
    let road = roads.get(name);
    if (!road) {
      const nameEn = romanizeAddressPart(name);
      const prominence = roadProminence(name);
      road = { name, nameEn, kind: 'address', prominence, lat, lng, parent: district, houses: [] };
      this.byDistrict.set(district, roads.set(name, road));
      this.points.set(road, []);
    }
    this.points.get(road)?.push({ lat, lng });
    return road;
  }

  /** Gives the road that the building stands on. */
  addHouse(district: Entry | undefined, house: House): Entry {
    const road = this.addStretch(district, house.street.road, house);
    road.houses?.push(house);
    return road;
  }

  /** Each road at its middle, and each number once, where most who give that address are. */
  finish(): Entry[] {
    return [...this.points].map(([road, points]) => {
      const byNumber = groupBy(road.houses ?? [], ({ street }) => street.number);
      const houses = [...byNumber.values()].map((same) => ({ ...same[0], ...middleOf(same) }));
      return Object.assign(road, middleOf(points), { houses });
    });
  }
}
