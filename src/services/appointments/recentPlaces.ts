import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { isAttending, type Appointment } from '@/domain/appointment';
import { isSameEntry, placeSchema, type Place } from '@/domain/place';
import { derived } from '@/stores/derived';
import type { Base } from '../base';
import type { Appointments } from './appointments';

const KEPT = 50;
const ENOUGH = 6;

export interface RecentPlaces {
  /** Newest first. */
  store: StoreApi<Place[]>;
  remember(place: Place): Promise<void>;
}

/** A new phone has picked nothing yet, but its restored appointments have places. */
function filledUp(picked: Place[], appointments: readonly Appointment[]): Place[] {
  const places = [...picked];
  for (const appointment of appointments) {
    if (places.length >= ENOUGH) break;
    const { place } = appointment.event;
    if (isAttending(appointment) && !places.some((it) => isSameEntry(it, place)))
      places.push(place);
  }
  return places;
}

export function createRecentPlaces({ db }: Base, { table }: Appointments): RecentPlaces {
  const cell = db.cell<Place[]>({
    name: 'recentPlaces',
    schema: z.array(placeSchema),
    initial: [],
  });
  return {
    store: derived([cell.table.store, table.store], () => filledUp(cell.get(), table.values())),
    remember: (place) =>
      cell.update((places) => {
        const others = places.filter((it) => !isSameEntry(it, place));
        return [place, ...others].slice(0, KEPT);
      }),
  };
}
