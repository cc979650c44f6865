import type { Dataset } from '@/domain/travel';
import type { Network } from '../road/network/network';

/** The foot graph's profiles, in order. The speeds of roads and crossings include their lights. */
export const FOOT_KMH = { path: 4.5, mainRoad: 4.2, crossing: 2.5, steps: 2, trail: 3.5 };
export type FootKind = keyof typeof FOOT_KMH;

export interface WalkPack {
  meta: { datasets: Dataset[] };
  arrays: Network;
}
