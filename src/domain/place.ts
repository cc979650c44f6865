import { z } from 'zod';
import { pointKey, pointSchema } from './geo';

export const MAX_PLACE_NAME = 100;
export const MAX_ADDRESS = 200;

export const placeSchema = pointSchema.extend({
  name: z.string().min(1).max(MAX_PLACE_NAME),
  nameEn: z.string().max(MAX_PLACE_NAME).optional(),
  address: z.string().max(MAX_ADDRESS),
  addressEn: z.string().max(MAX_ADDRESS).optional(),
});
export type Place = z.infer<typeof placeSchema>;

export function isSameEntry(a: Place, b: Place): boolean {
  return a.name === b.name && pointKey(a) === pointKey(b);
}
