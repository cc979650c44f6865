import type { Dataset } from '@/domain/travel';
import type { Call, Service, Timetable } from '../timetable';
import { indexById, Numbering } from './tables';

export interface StopNode {
  kind: 'rail' | 'bus' | 'headway';
  stopId: string;
  /** Absent at the end of a run, and on headway routes. */
  nextStopId?: string;
  only?: Call['only'];
}

/** The numbers by which the pack's arrays refer to things. */
export interface Catalog {
  stop(id: string): number;
  line(id: string): number;
  nodes: Numbering<StopNode>;
  services: Numbering<Service>;
  datasets: Numbering<Dataset>;
  doors: Numbering<string>;
}

export function createCatalog({ stops, lines }: Timetable): Catalog {
  return {
    stop: indexById(stops, 'stop'),
    line: indexById(lines, 'line'),
    nodes: new Numbering((node) => [node.kind, node.stopId, node.nextStopId, node.only].join('\n')),
    services: new Numbering(),
    datasets: new Numbering(),
    doors: new Numbering<string>(String),
  };
}
