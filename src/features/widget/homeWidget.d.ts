import type { HomeWidget } from './types';

/** Each system has its own library, which cannot load on the other. */
export const homeWidget: HomeWidget;
