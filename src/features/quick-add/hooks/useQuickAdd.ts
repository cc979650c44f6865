import equal from 'fast-deep-equal';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { Draft } from '@/domain/draft';
import type { Place } from '@/domain/place';
import { fillingOf, refill, type FillState } from '@/domain/quickAdd/fill';
import { sure } from '@/domain/quickAdd/line';
import { parseQuickAdd, type QuickAdd } from '@/domain/quickAdd/parse';
import { knownPlace } from '@/domain/quickAdd/places';
import { useCore } from '@/stores/hooks';
import { useQuickPlace, type QuickPlace } from './useQuickPlace';

/** Half-typed words would make the form jump about, and each would cost a search. */
const TYPING_PAUSE = 350;

export interface QuickAddProps {
  draft: Draft;
  onFill(fields: Partial<Draft>): void;
}

interface QuickAddState {
  text: string;
  setText(text: string): void;
  line: QuickAdd;
  place: QuickPlace;
  choosePlace(place: Place): void;
}

export function useQuickAdd({ draft, onFill }: QuickAddProps): QuickAddState {
  const { platform, recentPlaces, settings } = useCore();
  const { zone } = draft.when;
  const [text, setText] = useState('');
  const [settledText, settle] = useState('');
  useEffect(() => {
    const timer = setTimeout(settle, TYPING_PAUSE, text);
    return () => clearTimeout(timer);
  }, [text]);

  const line = useMemo(() => {
    const isKnownPlace = (name: string): boolean =>
      !!knownPlace(name, recentPlaces.store.getState(), settings.get().home);
    return parseQuickAdd(settledText, { now: platform.clock.now(), zone, isKnownPlace });
  }, [settledText, zone, platform, recentPlaces, settings]);

  const found = useQuickPlace(line.placeQuery);
  const filling = fillingOf(
    line,
    typeof found === 'object' ? found.value : found === 'notFound' ? null : undefined,
  );
  const last = useRef<FillState>({ filled: filling, replaced: {} });
  useEffect(() => {
    if (equal(filling, last.current.filled)) return;
    const { fields, state } = refill(draft, last.current, filling);
    last.current = state;
    onFill(fields);
  });

  // A place that the user has picked since is no guess.
  const picked =
    found && found !== 'searching' && !equal(draft.place, filling.place) && draft.place;
  return {
    text,
    setText,
    line,
    place: picked ? sure(picked) : found,
    choosePlace: (place) => onFill({ place }),
  };
}
