import type { Point } from '@/domain/geo';
import { bisect } from '../../functions/src/bisect';
import type { OsmGeometry } from './types';

/** A growing list outside the JavaScript heap, since a city has millions of nodes. */
class Column {
  values = new Float64Array(1024);
  length = 0;

  push(value: number): void {
    if (this.length === this.values.length) {
      const grown = new Float64Array(this.length * 2);
      grown.set(this.values);
      this.values = grown;
    }
    this.values[this.length++] = value;
  }
}

class IdColumn extends Column {
  override push(id: number): void {
    if (id <= this.values[this.length - 1]) {
      throw new Error('its objects are not in order of id. Sort it with: osmium sort');
    }
    super.push(id);
  }

  indexOf(id: number): number {
    const { values, length } = this;
    const index = bisect(0, length, (at) => values[at] >= id);
    return index < length && values[index] === id ? index : -1;
  }
}

export class GeometryStore implements OsmGeometry {
  private readonly nodeIds = new IdColumn();
  private readonly lats = new Column();
  private readonly lngs = new Column();
  private readonly wayIds = new IdColumn();
  private readonly wayEnds = new Column();
  private readonly refs = new Column();

  addNode(id: number, lat: number, lng: number): void {
    this.nodeIds.push(id);
    this.lats.push(lat);
    this.lngs.push(lng);
  }

  addWay(id: number, refs: number[]): void {
    this.wayIds.push(id);
    for (const ref of refs) this.refs.push(ref);
    this.wayEnds.push(this.refs.length);
  }

  nodePoint(id: number): Point | undefined {
    const index = this.nodeIds.indexOf(id);
    return index < 0 ? undefined : { lat: this.lats.values[index], lng: this.lngs.values[index] };
  }

  wayPoints(id: number): Point[] {
    const index = this.wayIds.indexOf(id);
    if (index < 0) return [];
    const points: Point[] = [];
    const ends = this.wayEnds.values;
    for (let at = index === 0 ? 0 : ends[index - 1]; at < ends[index]; at++) {
      const point = this.nodePoint(this.refs.values[at]);
      if (point) points.push(point);
    }
    return points;
  }
}
