import type { Dataset, Named } from '@/domain/travel';
import type { Network } from './network/network';

export const SPEED_UNITS_PER_KMH = 10;

export interface RoadPack {
  meta: {
    datasets: Dataset[];
    /** The measured links, which are the first profiles. The road classes follow them. */
    linkIds: string[];
    roadNames: Named[];
  };
  arrays: Network & {
    /** Each arc's place in `roadNames`, counted from 1. */
    roadName: Uint16Array;
    /** Mean speeds, by hour of the week and then by profile. */
    usualSpeed: Uint16Array;
    /** The speeds of the slowest day in ten. */
    slowSpeed: Uint16Array;
    /** Times to and from the landmarks, which hold at any hour. */
    anyHourLandmarks: Uint16Array;
    /** Longer times that hold in busy hours, when the others would guide a search poorly. */
    busyHourLandmarks: Uint16Array;
  };
}
