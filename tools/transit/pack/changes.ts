import { groupBy } from '@/domain/groupBy';
import type { Transfer } from '../timetable';
import type { StopNode } from './catalog';

/** To the other side of one line's platform. */
const CHANGE_OF_SIDE_SECONDS = 60;
/** Changes of line that are published as shorter took this long on foot, at the median. */
const SHORTEST_CHANGE_SECONDS = 120;
/** The median of changes timed on foot, for stations with no published time. */
const USUAL_CHANGE_SECONDS = 240;

export interface Change {
  seconds: number;
  door?: string;
}

/** Narrows the rows to those for a train's direction, unless none is. */
function facing(rows: Transfer[], side: keyof Transfer, { nextStopId }: StopNode): Transfer[] {
  const matching = rows.filter((row) => row[side] === nextStopId);
  return matching.length > 0 ? matching : rows;
}

const longest = (rows: Transfer[]): number => Math.max(...rows.map((row) => row.seconds));

/** A change within one station: the longest of the published times that could apply. */
export function changeFinder(transfers: Transfer[]): (from: StopNode, to: StopNode) => Change {
  const published = groupBy(transfers, (row) => `${row.fromStopId}\n${row.toStopId}`);

  return (from, to) => {
    if (from === to) return { seconds: 0 };
    const sameStop = from.stopId === to.stopId;
    const shortest = sameStop ? CHANGE_OF_SIDE_SECONDS : SHORTEST_CHANGE_SECONDS;
    const rows = published.get(`${from.stopId}\n${to.stopId}`);
    if (rows) {
      const matching = facing(facing(rows, 'fromNextStopId', from), 'toNextStopId', to);
      const { door } = matching[0];
      const doorHolds = matching.every(
        (row) => row.door === door && (row.fromNextStopId ?? from.nextStopId) === from.nextStopId,
      );
      return { seconds: Math.max(shortest, longest(matching)), door: doorHolds ? door : undefined };
    }
    const reverse = published.get(`${to.stopId}\n${from.stopId}`);
    if (reverse) return { seconds: Math.max(shortest, longest(reverse)) };
    return { seconds: sameStop ? shortest : USUAL_CHANGE_SECONDS };
  };
}
