import { DAY_SECONDS } from './calendar';
import { FORWARD, NEVER, type Direction } from './connections';
import { DAY_TYPES, type RouteArrays } from './pack';
import type { ServiceDay } from './timeline';

export interface HeadwayRider {
  /** The rider reaches visit `to` by `time`, having waited a whole `headway` at visit `from`. */
  alight(to: number, time: number, from: number, headway: number): void;
}

/** Rides routes that have no timetable. On a bad day the bus has just gone: it waits a headway. */
export class Headways {
  /** For each visit, when the earliest bus ridden through it left its first stop. */
  private readonly ridden: Int32Array;
  private direction: Direction = FORWARD;
  private days: ServiceDay[] = [];

  constructor(private readonly routes: RouteArrays) {
    this.ridden = new Int32Array(routes.visitNode.length);
  }

  reset(direction: Direction, days: ServiceDay[]): void {
    this.direction = direction;
    this.days = days;
    this.ridden.fill(NEVER);
  }

  rideFrom(node: number, time: number, limit: number, rider: HeadwayRider): void {
    const { direction, days, ridden } = this;
    const { nodeFirstVisit, nodeVisits, visitRoute, visitOffset, routeFirstVisit } = this.routes;
    const { periodFirst, periodLast, periodHeadway, routeService } = this.routes;

    for (let at = nodeFirstVisit[node]; at < nodeFirstVisit[node + 1]; at++) {
      const from = nodeVisits[at];
      const route = visitRoute[from];
      const atFirstStop = time - direction * visitOffset[from];
      let bus = NEVER;
      let headway = 0;
      for (let day = 0; day < days.length; day++) {
        if (!days[day].running[routeService[route]]) continue;
        const period = route * DAY_TYPES.length + days[day].type;
        const wait = periodHeadway[period];
        const first = periodFirst[period] + (day - 1) * DAY_SECONDS;
        const span = periodLast[period] - periodFirst[period];
        const opens = direction === FORWARD ? first : 0 - (first + span + wait);
        const caught = Math.max(atFirstStop, opens) + wait;
        if (wait > 0 && atFirstStop <= opens + span && caught < bus) {
          bus = caught;
          headway = wait;
        }
      }

      const end = direction === FORWARD ? routeFirstVisit[route + 1] : routeFirstVisit[route] - 1;
      for (let to = from + direction; to !== end && bus < ridden[to]; to += direction) {
        const arrival = bus + direction * visitOffset[to];
        if (arrival > limit) break;
        ridden[to] = bus;
        rider.alight(to, arrival, from, headway);
      }
    }
  }
}
