import { z } from 'zod';
import { pointSchema } from '@/domain/geo';
import { placeSchema } from '@/domain/place';

export const MAX_QUERY_LENGTH = 100;

/** An empty query with `near` names that position. */
export const placesRequestSchema = z.object({
  query: z.string().max(MAX_QUERY_LENGTH),
  near: pointSchema.optional(),
});
export type PlacesRequest = z.infer<typeof placesRequestSchema>;

export const PLACE_KINDS = [
  'station',
  'area',
  'address',
  'school',
  'clinic',
  'apartment',
  'food',
  'shop',
  'landmark',
  'other',
] as const;

const foundPlaceSchema = placeSchema.extend({
  kind: z.enum(PLACE_KINDS).catch('other'),
  /** The lines that call at a station. */
  lines: z.array(z.object({ name: z.string(), nameEn: z.string(), color: z.string() })).optional(),
});
export type FoundPlace = z.infer<typeof foundPlaceSchema>;

export const placesResponseSchema = z.object({ places: z.array(foundPlaceSchema) });
export type PlacesResponse = z.infer<typeof placesResponseSchema>;
