import type { z } from 'zod';
import { placesRequestSchema, type PlacesResponse } from '@/api/schemas/places';
import { planRequestSchema, type SourcesResponse } from '@/api/schemas/travel';
import type { Instant } from '@/domain/time';
import type { Mode, Route } from '@/domain/travel';
import { PACK_NAMES, readPack } from '../packs/folder';
import type { PlacesPack } from '../places/pack';
import { createPlaceSearch } from '../places/search';
import { liveDaysFrom } from './conditions/tripUpdates';
import type { RoadPack } from './road/pack';
import { createCarPlanner } from './road/plan';
import type { TransitPack } from './transit/pack';
import { createTransitPlanner, type TransitPlanner } from './transit/plan';
import type { Feed } from './types';
import type { WalkPack } from './walk/pack';
import { planWalk } from './walk/plan';
import { createWalker } from './walk/walker';

const FIRST_YEAR = 2000;
const LAST_YEAR = 2100;

/** A request that breaks the contract. The message names the field and is safe to show. */
export class RequestError extends Error {}

export interface TravelSettings {
  packsDir: string;
  now: () => Instant;
  tripUpdates?: Feed;
  roadSpeeds?: Feed;
}

export interface TravelHandlers {
  plan(request: unknown): Promise<Route>;
  places(request: unknown): PlacesResponse;
  sources(): SourcesResponse;
}

function checked<T>(schema: z.ZodType<T>, request: unknown): T {
  const result = schema.safeParse(request);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new RequestError(path.length > 0 ? `${path.join('.')}: ${message}` : message);
}

function lazy<T>(create: () => T): () => T {
  let made: { value: T } | undefined;
  return () => (made ??= { value: create() }).value;
}

/** Each pack is read when a request first needs it, so that a cold start pays for no other. */
export function createTravelHandlers(settings: TravelSettings): TravelHandlers {
  const { packsDir, now, tripUpdates, roadSpeeds } = settings;
  const packs = {
    transit: lazy(() => readPack<TransitPack>(packsDir, 'transit')),
    roads: lazy(() => readPack<RoadPack>(packsDir, 'roads')),
    walk: lazy(() => readPack<WalkPack>(packsDir, 'walk')),
    places: lazy(() => readPack<PlacesPack>(packsDir, 'places')),
  };
  const search = lazy(() => createPlaceSearch(packs.places()));
  const walker = lazy(() => createWalker(packs.walk()));
  const car = lazy(() => createCarPlanner(packs.roads(), { now, roadSpeeds }));
  const planners: Record<Mode, () => TransitPlanner> = {
    car,
    walk: () => async (trip) => planWalk(trip, walker()),
    transit: lazy(() => {
      const pack = packs.transit();
      return createTransitPlanner(pack, {
        walker: walker(),
        planCar: (trip) => car()(trip),
        liveDays: pack && tripUpdates && liveDaysFrom(pack, tripUpdates, now),
      });
    }),
  };

  return {
    async plan(request) {
      const { mode, arriveBy, departAt, lastTrain, ...ends } = checked(planRequestSchema, request);
      if (lastTrain && (mode !== 'transit' || !departAt)) {
        throw new RequestError('lastTrain: it needs the transit mode and departAt');
      }
      const anchor = arriveBy ? 'arriveBy' : 'departAt';
      const time = Date.parse(arriveBy ?? departAt!);
      if (time < Date.UTC(FIRST_YEAR) || time >= Date.UTC(LAST_YEAR + 1)) {
        throw new RequestError(`${anchor}: the year must be from ${FIRST_YEAR} to ${LAST_YEAR}`);
      }
      return planners[mode]()({ ...ends, anchor, time }, lastTrain);
    },

    places(request) {
      const query = checked(placesRequestSchema, request);
      return { places: search()(query) };
    },

    sources() {
      const all = PACK_NAMES.flatMap((name) => packs[name]()?.meta.datasets ?? []);
      const distinct = new Map(all.map((dataset) => [`${dataset.name} ${dataset.date}`, dataset]));
      return { datasets: [...distinct.values()] };
    },
  };
}
