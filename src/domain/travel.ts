import { z } from 'zod';
import { metersBetween, pointSchema, type Point } from './geo';

export const MODES = ['car', 'transit', 'walk'] as const;
export const modeSchema = z.enum(MODES);
export type Mode = z.infer<typeof modeSchema>;

const STRAIGHT_LINE_KMH: Record<Mode, number> = { car: 30, transit: 20, walk: 4.5 };

export function straightLineMinutes(origin: Point, destination: Point, mode: Mode): number {
  return Math.ceil((metersBetween(origin, destination) / 1000 / STRAIGHT_LINE_KMH[mode]) * 60);
}

export const isoTimeSchema = z.iso.datetime({ offset: true });

/** A Korean name, with the English one beside it where the data has one. */
const namedSchema = z.object({ name: z.string(), nameEn: z.string().optional() });
export type Named = z.infer<typeof namedSchema>;

/** The trip's own two ends are named 출발지 and 도착지. */
const waypointSchema = namedSchema.extend({ ...pointSchema.shape, exit: z.string().optional() });
export type Waypoint = z.infer<typeof waypointSchema>;

const legSchema = z.object({
  kind: z.enum(['walk', 'rail', 'bus', 'drive']),
  from: waypointSchema,
  to: waypointSchema,
  departAt: isoTimeSchema,
  arriveAt: isoTimeSchema,
  line: z.string().optional(),
  lineEn: z.string().optional(),
  /** The line's official colour, `#RRGGBB`. */
  color: z.string().optional(),
  towards: namedSchema.optional(),
  /** The train's last stop, which its sign shows. A loop has none. */
  bound: namedSchema.optional(),
  stops: z.number().int().optional(),
  express: z.boolean().optional(),
  /** The car and door nearest to the next transfer, `5-2`. */
  boardAt: z.string().optional(),
  /** How far a realtime feed has moved this ride from its timetable. */
  delaySeconds: z.number().optional(),
  /** A headway, an old timetable or an unmapped stretch: shown as "about". */
  approximate: z.boolean().optional(),
  meters: z.number().optional(),
  /** A simplified line for display, as `[lat, lng]` pairs. */
  path: z.array(z.tuple([z.number(), z.number()])).optional(),
});
export type Leg = z.infer<typeof legSchema>;

export const datasetSchema = namedSchema.extend({
  date: z.iso.date(),
  /** The publisher and its terms, as they must be credited. */
  credit: z.string().optional(),
  sample: z.boolean().optional(),
});
export type Dataset = z.infer<typeof datasetSchema>;

export const routeSchema = z.object({
  travelMinutes: z.number().int().min(0),
  trainDeparture: isoTimeSchema.nullable(),
  source: z.enum(['live', 'cached', 'estimate']),
  basis: z.enum(['realtime', 'timetable', 'typical', 'distance']),
  leaveAt: isoTimeSchema,
  arriveAt: isoTimeSchema,
  legs: z.array(legSchema),
  /**
   * `noService`: nothing runs then, so the times are a taxi's. `farFromStop`: one stretch is
   * estimated. `uncovered`: the data does not reach a place. `noRoad`: the sea lies between.
   * `nightBus`: no train runs then, but a bus does.
   */
  caveat: z.enum(['noService', 'nightBus', 'farFromStop', 'uncovered', 'noRoad']).optional(),
  /** The data has few or no buses around an end of the trip, so a quicker way may exist. */
  busesUncovered: z.boolean().optional(),
  /** What this answer rests on. */
  datasets: z.array(datasetSchema).default([]),
});
export type Route = z.infer<typeof routeSchema>;
