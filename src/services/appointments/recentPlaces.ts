import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { isSameEntry, placeSchema, type Place } from '@/domain/place';
import { derived } from '@/stores/derived';
import type { Base } from '../base';

const KEPT = 50;

export interface RecentPlaces {
  /** Newest first. */
  store: StoreApi<Place[]>;
  remember(place: Place): Promise<void>;
}

export function createRecentPlaces({ db }: Base): RecentPlaces {
  const cell = db.cell<Place[]>({
    name: 'recentPlaces',
    schema: z.array(placeSchema),
    initial: [],
  });
  return {
    store: derived([cell.table.store], cell.get),
    remember: (place) =>
      cell.update((places) => {
        const others = places.filter((it) => !isSameEntry(it, place));
        return [place, ...others].slice(0, KEPT);
      }),
  };
}
