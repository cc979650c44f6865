import type { Column, ZoneArrays } from '../../../functions/src/travel/transit/pack';
import type { Stop } from '../timetable';
import { leastMinutes, type Network } from './leastMinutes';
import { column, Numbering } from './tables';

const FINEST_GRID_DEGREES = 0.005;
/** Each costs the build one search of the whole network. */
const MOST_SQUARES = 600;

/** The occupied squares of the finest grid that has few enough. */
function gridOver(stops: Stop[]): { squareOf: Column; squares: number } {
  for (let degrees = FINEST_GRID_DEGREES; ; degrees *= 1.1) {
    const squares = new Numbering<number[]>(String);
    const squareOf = column(stops, ({ lat, lng }) =>
      squares.of([Math.floor(lat / degrees), Math.floor(lng / degrees)]),
    );
    if (squares.items.length <= MOST_SQUARES) return { squareOf, squares: squares.items.length };
  }
}

/** A zone is a platform, or a square's bus stops. Times that allow buses are worked out by square. */
export function packZones(
  network: Network,
  nodeStops: Stop[],
  railNodes: number,
): { count: number; arrays: ZoneArrays } {
  const { squareOf, squares } = gridOver(nodeStops);
  const zones = new Numbering<number>((node) =>
    node < railNodes ? nodeStops[node] : squareOf[node],
  );
  const nodeZone = column(nodeStops, (_, node) => zones.of(node));
  const count = zones.items.length;

  const bySquare = leastMinutes(network, squareOf, squares);
  const square = (zone: number): number => squareOf[zones.items[zone]];
  return {
    count,
    arrays: {
      nodeZone,
      leastRailMinutes: leastMinutes(network, nodeZone.subarray(0, railNodes), count),
      leastMinutes: new Uint8Array(count * count).map(
        (_, cell) => bySquare[square(Math.floor(cell / count)) * squares + square(cell % count)],
      ),
    },
  };
}
