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
    /** 1 for the junctions that through traffic must choose at. Only they have landmark times. */
    isHub: Uint8Array;
    hubNode: Uint32Array;
    /** The hubs that lead to each node. A hub's are itself. */
    gates: Uint32Array;
    /** By band of hours, then by hub. */
    landmarks: Uint16Array;
  };
}
