import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { disassemble, getChoseong } from 'es-hangul';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { FoundPlace } from '@/api/schemas/places';
import { searchPlaces } from '@/api/travel';
import type { Place } from '@/domain/place';
import { useCore, useOnline, useSettings } from '@/stores/hooks';

interface PlaceResults {
  recent: Place[];
  found: FoundPlace[];
  state: 'blank' | 'searching' | 'answered' | 'offline' | 'failed';
  retry(): void;
}

const TYPING_PAUSE = 200;
const MOST_RECENT_SHOWN = 12;

const squeezed = (text: string): string => text.normalize('NFC').toLowerCase().replace(/\s+/g, '');

/** Matches half-typed syllables and initial consonants too. */
function matches({ name, nameEn = '', address }: Place, query: string): boolean {
  const typed = disassemble(squeezed(query));
  return [name, nameEn, address, getChoseong(name)].some((text) =>
    disassemble(squeezed(text)).includes(typed),
  );
}

export function usePlaceSearch(text: string): PlaceResults {
  const { api, recentPlaces } = useCore();
  const { home } = useSettings();
  const online = useOnline();
  const known = useStore(recentPlaces.store);
  const typed = text.trim();

  const [query, setQuery] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  const search = useQuery({
    queryKey: ['places', query, home?.lat, home?.lng],
    queryFn: () => searchPlaces(api, query, home),
    enabled: online && query !== '',
    placeholderData: keepPreviousData,
  });

  function stateOf(): PlaceResults['state'] {
    if (!online) return 'offline';
    if (typed === '') return 'blank';
    if (typed !== query || search.isFetching) return 'searching';
    return search.isError ? 'failed' : 'answered';
  }

  return {
    recent: known.filter((place) => matches(place, typed)).slice(0, MOST_RECENT_SHOWN),
    found: online && typed !== '' && query !== '' ? (search.data ?? []) : [],
    state: stateOf(),
    retry: () => void search.refetch(),
  };
}
