import equal from 'fast-deep-equal';
import { isAttending, type Appointment, type Choices } from '../appointment';
import { metersBetween } from '../geo';
import type { Place } from '../place';
import { DAY } from '../time';
import type { Job } from './job';
import { importedId, isImported, keyOfAppointment } from './keys';
import { createFrom, withBackup, withoutFuture, withSourceChanges } from './merge';
import { SAME_PLACE_METERS } from './placeMatch';
import {
  endsAfter,
  type Batch,
  type Item,
  type Link,
  type PlaceMemory,
  type SourceEvent,
  type Window,
} from './source';
import { Twins } from './twins';
import { isHidden } from './waiting';

/** How long after an event ends its link is kept, in case the source moves it to a new date. */
const LINK_LIFE = 31 * DAY;

/** `deleted` is one that the user deleted here, and `removed` one that the source no longer has. */
export type Outcome =
  'added' | 'updated' | 'unchanged' | 'waiting' | 'hidden' | 'deleted' | 'removed';

/** What an import does about one event. */
export interface Step {
  /** Absent for tidying that the user need not hear of. */
  outcome?: Outcome;
  event: SourceEvent;
  place?: Place;
  /** `change` gets the record as it is at the moment of writing, so no edit made meanwhile is lost. */
  write?: { id: string; change(current: Appointment | undefined): Appointment | undefined };
  /** Links to store by key. Undefined removes one. */
  links: [string, Link | undefined][];
}

export interface Stored extends Window {
  appointments: readonly Appointment[];
  links: readonly Link[];
  recall(placeKey: string): PlaceMemory | undefined;
  defaults: Choices;
  /** Random, for the ids of new appointments. */
  uuid: string;
  /** Brings back the events that the user deleted here. */
  restore?: boolean;
}

class Planner {
  private readonly byId = new Map<string, Appointment>();
  private readonly byKey = new Map<string, Appointment>();
  private readonly links = new Map<string, Link>();
  /** The last that the user touched of each repeating event, whose choices its new dates take. */
  private readonly models = new Map<string, Appointment>();
  private readonly twinAppointments = new Twins<Appointment>();
  private readonly twinLinks = new Twins<Link>();
  /** Keys and appointment ids that the batch accounts for. */
  private readonly claimed: Set<string>;

  constructor(
    private readonly batch: Batch,
    private readonly stored: Stored,
  ) {
    this.claimed = new Set(batch.items.map(({ key }) => key));
  }

  noteAppointment(appointment: Appointment): void {
    if (!isAttending(appointment)) return;
    const key = keyOfAppointment(appointment.id);
    this.byId.set(appointment.id, appointment);
    if (!this.claimed.has(key)) this.twinAppointments.add(appointment);
    else if (!appointment.invite || !this.byKey.has(key)) this.byKey.set(key, appointment);
  }

  noteLink(link: Link): void {
    this.links.set(link.key, link);
    if (!this.claimed.has(link.key)) this.twinLinks.add(link);
    else if (link.appointmentId) this.claimed.add(link.appointmentId);
    const own = this.byId.get(link.appointmentId ?? '');
    if (own && own.savedAt >= (this.models.get(link.group)?.savedAt ?? 0))
      this.models.set(link.group, own);
  }

  stepFor(item: Item): Step {
    const { key, group, origin, event, placeKey, backup } = item;
    const memory = this.stored.recall(placeKey);
    const place = item.place ?? memory?.place ?? undefined;
    const seen = backup
      ? undefined
      : (this.links.get(key) ??
        this.twinLinks.claim(event, (link) => link.event.location === event.location));
    const own = this.byId.get(seen?.appointmentId ?? '') ?? this.byKey.get(key);
    const twin = own ? undefined : this.twinOf(event, place);
    const existing = own ?? twin;

    const linked = (appointmentId: string | null, needsPlace = false): Step['links'] => {
      const link = { key, group, origin, event, placeKey, appointmentId, needsPlace };
      if (backup || equal(link, seen)) return [];
      if (!seen || seen.key === key || (seen.origin !== origin && seen.appointmentId))
        return [[key, link]];
      this.claimed.add(seen.key);
      return [
        [key, link],
        [seen.key, undefined],
      ];
    };

    if (existing) {
      this.claimed.add(existing.id);
      const hasMoved =
        !!seen && (seen.needsPlace || seen.placeKey !== placeKey) && !!event.location && !twin;
      const newPlace = hasMoved || (!seen && !twin) ? place : undefined;
      const step = this.update(existing, item, twin ? event : seen?.event, newPlace);
      const needsPlace = hasMoved && !place && !existing.invite;
      const waits = needsPlace && !isHidden(event, memory);
      return {
        ...step,
        ...(waits && { outcome: 'waiting', place: undefined }),
        links: linked(existing.id, needsPlace),
      };
    }
    if (seen?.appointmentId && !this.stored.restore)
      return { outcome: 'deleted', event, place, links: linked(seen.appointmentId) };
    if (!place)
      return {
        outcome: isHidden(event, memory) ? 'hidden' : 'waiting',
        event,
        links: linked(null, true),
      };

    const id = importedId(key, this.stored.uuid);
    const choices = item.choices ?? this.models.get(group)?.choices ?? this.stored.defaults;
    return {
      outcome: 'added',
      event,
      place,
      write: { id, change: () => createFrom(item, id, place, choices) },
      links: linked(id),
    };
  }

  /** The step, if any, for a link that the batch has no item for. */
  sweep(link: Link): Step | undefined {
    if (this.claimed.has(link.key)) return undefined;
    const { event } = link;
    const { from, today } = this.stored;
    const dropped: Step = { event, links: [[link.key, undefined]] };
    if (!endsAfter(event, from)) return endsAfter(event, from - LINK_LIFE) ? undefined : dropped;
    if (![link.origin, link.group, link.key].some((name) => this.batch.covered.has(name)))
      return undefined;

    if (!link.appointmentId) return { ...dropped, outcome: 'removed' };
    const own = this.byId.get(link.appointmentId);
    // What the user typed in, or a friend shared, is not the source's to remove.
    if (!own || own.invite || !isImported(own.id) || this.claimed.has(own.id)) return dropped;
    const change = (current?: Appointment): Appointment | undefined =>
      current && withoutFuture(current, today);
    return {
      ...dropped,
      outcome: 'removed',
      place: own.event.place,
      write: { id: own.id, change },
    };
  }

  private twinOf(event: SourceEvent, place: Place | undefined): Appointment | undefined {
    return this.twinAppointments.claim(
      event,
      (other) =>
        !this.claimed.has(other.id) &&
        (!place || metersBetween(place, other.event.place) <= SAME_PLACE_METERS),
    );
  }

  private update(
    own: Appointment,
    { event, backup }: Item,
    seen: SourceEvent | undefined,
    place?: Place,
  ): Omit<Step, 'links'> {
    const change = (current?: Appointment): Appointment | undefined => {
      if (!current || current.deleted || current.invite) return current;
      if (backup) return withBackup(current, backup);
      const merged = withSourceChanges(current, seen, event, this.stored.today);
      return place ? { ...merged, event: { ...merged.event, place } } : merged;
    };
    const next = change(own);
    if (equal(next, own)) return { outcome: 'unchanged', event, place: own.event.place };
    return { outcome: 'updated', event, place: next?.event.place, write: { id: own.id, change } };
  }
}

/** Works out what importing a batch would do, and changes nothing. */
export function* planImport(batch: Batch, stored: Stored): Job<Step[]> {
  const planner = new Planner(batch, stored);
  const steps: Step[] = [];
  const total = stored.appointments.length + 2 * stored.links.length + batch.items.length;
  let done = 0;
  function* each<T>(records: readonly T[], visit: (record: T) => Step | void): Job<void> {
    for (const record of records) {
      const step = visit(record);
      if (step) steps.push(step);
      yield ++done / total;
    }
  }
  yield* each(stored.appointments, (appointment) => planner.noteAppointment(appointment));
  yield* each(stored.links, (link) => planner.noteLink(link));
  yield* each(batch.items, (item) => planner.stepFor(item));
  yield* each(stored.links, (link) => planner.sweep(link));
  return steps;
}
