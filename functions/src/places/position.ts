import type { FoundPlace } from '@/api/schemas/places';
import type { Point } from '@/domain/geo';
import { boundaryFinder } from './boundaries';
import { nearName, type Gazetteer } from './gazetteer';
import { KNOWN_LOCALLY, NO_PLACE } from './pack';

const CLOSE_BY_METERS = 250;
/** Where no boundary says more: on a pier, or with a pack that has no boundaries. */
const IN_SIGHT_METERS = 2500;
/** So that a station 200 m away names a spot as well as a school across the road does. */
const METERS_PER_PROMINENCE = 5;

function landmarkNear(places: Gazetteer, point: Point, reach: number): number {
  const { prominences } = places.arrays;
  let best = { place: NO_PLACE, cost: Infinity };
  for (let place = 0; prominences[place] >= KNOWN_LOCALLY; place++) {
    const meters = places.metersFrom(place, point);
    if (meters > reach || ['area', 'address'].includes(places.kind(place))) continue;
    const cost = meters - prominences[place] * METERS_PER_PROMINENCE;
    if (cost < best.cost) best = { place, cost };
  }
  return best.place;
}

/** Names a position after a landmark close by, or else after its 동. It keeps its coordinates. */
export function positionNamer(places: Gazetteer): (point: Point) => FoundPlace | undefined {
  const { boundaryPlaces, parents } = places.arrays;
  const boundaryAt = boundaryFinder(places.arrays);

  function areaAround(place: number): number {
    const parent = parents[place];
    return parent === NO_PLACE || places.kind(parent) === 'area' ? parent : areaAround(parent);
  }

  return (point) => {
    const boundary = boundaryAt(point);
    const dong = boundary === undefined ? NO_PLACE : boundaryPlaces[boundary];
    const reach = dong === NO_PLACE ? IN_SIGHT_METERS : CLOSE_BY_METERS;
    const landmark = landmarkNear(places, point, reach);
    if (dong === NO_PLACE && landmark === NO_PLACE) return undefined;
    return {
      ...(landmark === NO_PLACE ? places.name(dong) : nearName(places.name(landmark))),
      ...places.addressIn(dong === NO_PLACE ? areaAround(landmark) : dong),
      lat: point.lat,
      lng: point.lng,
      kind: 'area',
    };
  };
}
