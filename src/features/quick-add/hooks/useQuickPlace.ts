import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { searchPlaces } from '@/api/travel';
import type { Place } from '@/domain/place';
import type { Reading } from '@/domain/quickAdd/line';
import { knownPlace, likeliestPlace } from '@/domain/quickAdd/places';
import { useCore, useOnline, useSettings } from '@/stores/hooks';

export type QuickPlace = Reading<Place> | 'searching' | 'notFound' | 'searchFailed' | undefined;

/** The place that a line names: one that the user knows, or else what a search finds. */
export function useQuickPlace(query: Reading<string> | undefined): QuickPlace {
  const { api, recentPlaces } = useCore();
  const { home } = useSettings();
  const online = useOnline();
  const text = query?.value ?? '';
  const known = knownPlace(text, useStore(recentPlaces.store), home);
  const search = useQuery({
    queryKey: ['places', text, home?.lat, home?.lng],
    queryFn: () => searchPlaces(api, text, home),
    enabled: online && !!query && !known,
    // A pasted line has no next keystroke to search again after a cold start.
    retry: 1,
  });

  if (!query || known) return known;
  if (search.data) return likeliestPlace(query, search.data, home) ?? 'notFound';
  return online && !search.isError ? 'searching' : 'searchFailed';
}
