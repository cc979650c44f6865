import type { TripQuery } from '@/domain/answers';
import type { Point } from '@/domain/geo';
import { seoulIso } from '@/domain/time';
import { routeSchema, type Dataset, type Route } from '@/domain/travel';
import type { Api } from './client';
import { placesResponseSchema, type FoundPlace, type PlacesRequest } from './schemas/places';
import { sourcesResponseSchema, type PlanRequest } from './schemas/travel';

/** A place's name and address stay on the phone. */
const coordinates = ({ lat, lng }: Point): Point => ({ lat, lng });

export function requestRoute(api: Api, trip: TripQuery): Promise<Route> {
  const request: PlanRequest = {
    origin: coordinates(trip.origin),
    destination: coordinates(trip.destination),
    mode: trip.mode,
    [trip.anchor === 'arriveBy' ? 'arriveBy' : 'departAt']: seoulIso(trip.time),
    ...(trip.anchor === 'lastTrain' && { lastTrain: true }),
  };
  return api.call('plan', request, routeSchema);
}

export async function searchPlaces(
  api: Api,
  query: string,
  near?: Point | null,
): Promise<FoundPlace[]> {
  const request: PlacesRequest = { query, ...(near && { near: coordinates(near) }) };
  return (await api.call('places', request, placesResponseSchema)).places;
}

export async function listSources(api: Api): Promise<Dataset[]> {
  return (await api.call('sources', {}, sourcesResponseSchema)).datasets;
}
