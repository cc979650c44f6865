import { groupBy } from '@/domain/groupBy';
import type { RailRun } from './trains';

/** Where a looping train takes a new number: the stop before, the stop itself and the one after. */
const RENUMBERINGS = [
  ['seoul-2:뚝섬', 'seoul-2:성수', 'seoul-2:건대입구'],
  ['seoul-2:건대입구', 'seoul-2:성수', 'seoul-2:뚝섬'],
  ['seoul-6:새절', 'seoul-6:응암', 'seoul-6:역촌'],
];
const LONGEST_STAND_SECONDS = 5 * 60;

const endOf = ({ calls }: RailRun): number => calls[calls.length - 1].arrival;
const startOf = ({ calls }: RailRun): number => calls[0].departure;

/**
 * Sets `continuesAs`. The file does not say which train becomes which, so each departure is taken
 * to be the train that arrived last before it. The arrivals left over go to the depot.
 */
export function linkLoops(runs: RailRun[]): void {
  for (const sameDays of groupBy(runs, ({ service }) => service.dayTypes.join()).values()) {
    for (const [before, at, after] of RENUMBERINGS) {
      const arrivals = sameDays
        .filter(({ calls }) => calls.at(-2)?.stopId === before && calls.at(-1)?.stopId === at)
        .sort((a, b) => endOf(b) - endOf(a));
      const departures = sameDays
        .filter(({ calls }) => calls[0].stopId === at && calls[1].stopId === after)
        .sort((a, b) => startOf(a) - startOf(b));
      for (const next of departures) {
        const last = arrivals.find((run) => endOf(run) <= startOf(next));
        if (last && startOf(next) - endOf(last) <= LONGEST_STAND_SECONDS) last.continuesAs ??= next;
      }
    }
  }
}
