import { dayOf, instantAt, SEOUL, type Instant } from '@/domain/time';
import type { Trip } from '../types';
import { SECOND } from './calendar';
import { BACKWARD, FORWARD } from './connections';
import type { Column, TransitPack } from './pack';
import { RideChooser, type Ride } from './rides';
import { Scan, type Reach } from './scan';
import { createTimelines, type LiveDays } from './timeline';

/** The whole seconds between one end of the trip and a stop, allowances included. */
export interface StopTime {
  stop: number;
  seconds: number;
}

export interface Query extends Pick<Trip, 'time' | 'anchor'> {
  origins: StopTime[];
  destinations: StopTime[];
  /** How far from `time` the journey's other end may lie. */
  withinSeconds: number;
  railOnly?: boolean;
  live?: LiveDays;
}

/** Its times, and its rides', are seconds from `midnight`. */
export interface Journey {
  midnight: Instant;
  /** A whole minute. */
  leave: number;
  arrive: number;
  rides: Ride[];
}

export type Router = (query: Query) => Journey | undefined;

/**
 * The latest minute to leave that arrives in time, then the fewest rides, then the earliest
 * arrival. With `departAt`, "in time" means as early as anything arrives.
 */
export function createRouter(pack: TransitPack): Router {
  const { nodeStop, nodeLetsOn, nodeLetsOff, callNode, visitNode } = pack.arrays;
  const timelineAround = createTimelines(pack);
  const scan = new Scan(pack);
  const chooser = new RideChooser(pack, scan);
  const nodesOf = pack.meta.stops.map((): number[] => []);
  nodeStop.forEach((stop, node) => nodesOf[stop].push(node));

  function reachOf(stops: StopTime[], nodes: number, allowed: Column): Reach {
    const reach: Reach = new Map();
    for (const { stop, seconds } of stops) {
      for (const node of nodesOf[stop]) if (node < nodes && allowed[node]) reach.set(node, seconds);
    }
    return reach;
  }

  return (query) => {
    const nodes = query.railOnly ? pack.meta.railNodes : nodeStop.length;
    const origins = reachOf(query.origins, nodes, nodeLetsOn);
    const destinations = reachOf(query.destinations, nodes, nodeLetsOff);
    if (origins.size === 0 || destinations.size === 0) return undefined;

    const midnight = instantAt(dayOf(query.time, SEOUL), 0, SEOUL);
    const timeline = timelineAround(midnight, query.live);
    const time = (query.time - midnight) / SECOND;
    let deadline: number | undefined = Math.floor(time);
    let notBefore = deadline - query.withinSeconds;
    if (query.anchor === 'departAt') {
      notBefore = Math.ceil(time / 60) * 60;
      deadline = scan.earliest({
        timeline,
        nodes,
        direction: FORWARD,
        start: notBefore,
        limit: deadline + query.withinSeconds,
        sources: origins,
        targets: destinations,
      });
      if (deadline === undefined) return undefined;
    }

    const latest = scan.earliest({
      timeline,
      nodes,
      direction: BACKWARD,
      start: 0 - deadline,
      limit: 0 - notBefore,
      sources: destinations,
      targets: origins,
    });
    if (latest === undefined) return undefined;

    const leave = Math.floor((0 - latest) / 60) * 60;
    const rides = chooser.choose({ leave, deadline, origins, destinations, timeline });
    const { to, alight, headway } = rides.at(-1)!;
    const arrive = alight + destinations.get(headway ? visitNode[to] : callNode[to])!;
    return { midnight, leave, arrive, rides };
  };
}
