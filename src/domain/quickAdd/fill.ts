import equal from 'fast-deep-equal';
import { MAX_TITLE, type When } from '../appointment';
import type { Draft } from '../draft';
import { clipText } from '../importing/text';
import type { Place } from '../place';
import type { QuickAdd } from './parse';

/** The draft's fields that a line can fill. */
export type Filling = Partial<Pick<Draft, 'title' | 'place' | 'repeat'> & When>;

/** `place` is null once a search has found nothing, which shows that a guessed place was title. */
export function fillingOf(line: QuickAdd, place: Place | null | undefined): Filling {
  const { title, placeQuery } = line;
  const wasTitle = place === null && placeQuery?.sure === false && title?.sure;
  return {
    title: wasTitle ? clipText(`${placeQuery.value} ${title.value}`, MAX_TITLE) : title?.value,
    place: place ?? undefined,
    repeat: line.repeat?.value,
    day: line.day?.value,
    startMinute: line.startMinute?.value,
    durationMinutes: line.durationMinutes?.value,
  };
}

export interface FillState {
  filled: Filling;
  /** What each filled field held before. */
  replaced: Filling;
}

/**
 * Brings a draft up to date with an edited line. Only what changed in the line is written, so the
 * user's corrections in the form stay, and a field that the line stops naming gets its old value.
 */
export function refill(
  draft: Draft,
  state: FillState,
  next: Filling,
): { fields: Partial<Draft>; state: FillState } {
  const fields = { title: draft.title, place: draft.place, repeat: draft.repeat, ...draft.when };
  const replaced = { ...state.replaced };
  for (const name of Object.keys(next) as (keyof Filling)[]) {
    if (equal(next[name], state.filled[name])) continue;
    if (!equal(fields[name], state.filled[name])) Object.assign(replaced, { [name]: fields[name] });
    Object.assign(fields, { [name]: next[name] ?? replaced[name] });
  }
  const { title, place, repeat, ...when } = fields;
  return { fields: { title, place, repeat, when }, state: { filled: next, replaced } };
}
