import { z } from 'zod';

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS = Math.PI / 180;

export const METERS_PER_DEGREE = 111_195;

/** How much shorter a degree of longitude is than one of latitude. */
export const eastScaleAt = (lat: number): number => Math.cos((lat * Math.PI) / 180);

export function metersBetween(a: Point, b: Point): number {
  const halfChord =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(halfChord)));
}

/** Identifies a point to about a metre. */
export function pointKey({ lat, lng }: Point): string {
  return `${Math.round(lat * 1e5)},${Math.round(lng * 1e5)}`;
}
