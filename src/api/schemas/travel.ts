import { z } from 'zod';
import { pointSchema } from '@/domain/geo';
import { datasetSchema, isoTimeSchema, modeSchema } from '@/domain/travel';

export const planRequestSchema = z
  .object({
    origin: pointSchema,
    destination: pointSchema,
    mode: modeSchema,
    arriveBy: isoTimeSchema.optional(),
    departAt: isoTimeSchema.optional(),
    /** Asks for the last train of the service day that `departAt` falls in, even if it has gone. */
    lastTrain: z.boolean().optional(),
  })
  .refine((request) => (request.arriveBy === undefined) !== (request.departAt === undefined), {
    message: 'Give exactly one of arriveBy and departAt',
  });
export type PlanRequest = z.infer<typeof planRequestSchema>;

export const sourcesResponseSchema = z.object({ datasets: z.array(datasetSchema) });
export type SourcesResponse = z.infer<typeof sourcesResponseSchema>;
