import { ApiError } from '@/api/client';
import { searchPlaces } from '@/api/travel';
import { locationQueries } from '@/domain/importing/locations';
import { confidentMatch } from '@/domain/importing/placeMatch';
import { emptyBatch, type Link, type PlaceMemory } from '@/domain/importing/source';
import { listWaiting } from '@/domain/importing/waiting';
import type { Place } from '@/domain/place';
import type { RecentPlaces } from '../appointments/recentPlaces';
import type { Base } from '../base';
import { coalesce } from '../serial';
import type { Ledger } from './ledger';
import { pause, type Watch } from './pacing';

/** After a first burst, 300 searches a minute: half of what the server allows one phone. */
const BURST = 30;
const SEARCH_GAP = 200;
/** A preview waits for its first few places, even on a cold server, and this long for more. */
const PREVIEW_PATIENCE = 3000;
const PREVIEW_PLACES = 6;
const MATCHES_PER_COMMIT = 25;

export interface PlaceMatching {
  /** Looks up the soonest of these events' locations, for as long as a preview can wait. */
  lookUp(links: Link[], watch: Watch): Promise<void>;
  /** Looks up every waiting location that has not been tried, and plans the events it finds. */
  matchWaiting(): Promise<void>;
  decide(placeKey: string, decision: Omit<PlaceMemory, 'decidedAt'>): Promise<void>;
}

export function createPlaceMatching(
  { api, device, platform, settings }: Base,
  ledger: Ledger,
  recentPlaces: RecentPlaces,
): PlaceMatching {
  const { links, places } = ledger;
  const recall = (placeKey: string): PlaceMemory | undefined => places.get(placeKey);

  /** Stops at the first search that fails, and leaves the rest for another time. */
  async function search(
    waiting: readonly Link[],
    goOn: (done: number) => boolean,
    onEach: (share: number, place?: Place) => unknown,
  ): Promise<void> {
    const untried = listWaiting(waiting, recall, platform.clock.now()).filter(
      ({ placeKey, event, hidden }) => event.location && !hidden && !recall(placeKey),
    );
    let searches = 0;
    async function find(location: string): Promise<Place | undefined> {
      for (const query of locationQueries(location)) {
        if (++searches > BURST) await pause(SEARCH_GAP);
        const { home } = settings.get();
        const found = await searchPlaces(api, query, home);
        const place = confidentMatch(query, [...found, ...recentPlaces.store.getState()], home);
        if (place) return place;
      }
      return undefined;
    }
    try {
      for (const [index, { placeKey, event }] of untried.entries()) {
        if (!goOn(index) || !device.getState().online) return;
        const place = await find(event.location);
        const memory = { place: place ?? null, hidden: false, decidedAt: platform.clock.now() };
        await places.update(placeKey, (chosenMeanwhile) => chosenMeanwhile ?? memory);
        await onEach((index + 1) / untried.length, place);
      }
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
  }

  async function planPlaced(): Promise<void> {
    const placed = (): Link[] =>
      links.values().filter(({ needsPlace, placeKey }) => needsPlace && recall(placeKey)?.place);
    if (placed().length > 0) await ledger.commit(() => ({ ...emptyBatch(), items: placed() }));
  }

  return {
    lookUp(waiting, { onProgress, signal }) {
      const began = Date.now();
      const spent = (): number => (Date.now() - began) / PREVIEW_PATIENCE;
      return search(
        waiting,
        (done) => (done < PREVIEW_PLACES || spent() < 1) && !signal?.aborted,
        (share) => onProgress?.(Math.min(1, Math.max(share, spent()))),
      );
    },
    matchWaiting: coalesce(async () => {
      await ledger.load();
      let matches = 0;
      // Erasing the app's data empties the links, and must stop the searches too.
      const goOn = (): boolean => device.getState().active && links.values().length > 0;
      await search(
        links.values(),
        goOn,
        (_, place) => place && matches++ % MATCHES_PER_COMMIT === 0 && planPlaced(),
      );
      await planPlaced();
    }),
    async decide(placeKey, decision) {
      await ledger.load();
      await places.update(placeKey, () => ({ ...decision, decidedAt: platform.clock.now() }));
      await planPlaced();
    },
  };
}
