import type { LocationGeofencingEventType, LocationRegion } from 'expo-location';
import equal from 'fast-deep-equal';
import { z } from 'zod';
import type { AlertWindow } from '@/domain/alerts';
import { fencedOccurrenceId, fencesFor, statusAfter } from '@/domain/geofences';
import { nextStep } from '@/domain/nextStep';
import type { Statuses } from '../appointments/statuses';
import type { Base } from '../base';
import type { Plans } from '../planner/plans';
import { createSerial } from '../serial';

export const GEOFENCE_TASK = 'seulseul.geofence';

/** iOS reports an exit with this state when it merely cannot tell where the phone is. */
const UNKNOWN_STATE = 0;

export interface GeofenceEvent {
  eventType: LocationGeofencingEventType;
  region: LocationRegion;
}

export interface Geofences {
  /** Watches the next trip only, since iOS allows 20 fences and none expires by itself. */
  watch(window: AlertWindow): Promise<void>;
  onEvent(event: GeofenceEvent): Promise<void>;
}

export function createGeofences(base: Base, plans: Plans, statuses: Statuses): Geofences {
  const { location, clock } = base.platform;
  const serial = createSerial();
  /** The watched fences, and whether the phone was last seen inside each. */
  const inside = base.db.cell<Record<string, boolean>>({
    name: 'fences',
    schema: z.record(z.string(), z.boolean()),
    initial: {},
    isCache: true,
  });

  async function onEvent({ eventType, region }: GeofenceEvent): Promise<void> {
    if (region.state === UNKNOWN_STATE) return;
    const fenceId = region.identifier ?? '';
    const plan = await plans.find(fencedOccurrenceId(fenceId));
    if (!plan || !base.settings.get().autoStatus || !(fenceId in inside.get())) return;
    const isInside = eventType === location.GeofencingEventType.Enter;
    const crossing = { fenceId, isInside, wasInside: inside.get()[fenceId] };
    const status = statusAfter(crossing, plan, statuses.of(plan), clock.now());
    if (status) await statuses.advance(plan, status);
    await inside.update((fences) =>
      fenceId in fences ? { ...fences, [fenceId]: isInside } : fences,
    );
  }

  return {
    onEvent: (event) => serial(() => onEvent(event)),
    async watch(window) {
      // Without this permission even asking whether fences are set throws, and none can fire.
      if (!(await location.getBackgroundPermissionsAsync()).granted)
        return inside.update(() => ({}));
      const step = base.settings.get().autoStatus
        ? nextStep(window.plans, statuses.of, clock.now())
        : undefined;
      const fences = step ? fencesFor(step.plan) : [];
      const ids = fences.map(({ id }) => id);
      const isWatching = await location.hasStartedGeofencingAsync(GEOFENCE_TASK);
      if (isWatching === ids.length > 0 && equal(ids, Object.keys(inside.get()))) return;

      await inside.update(() => Object.fromEntries(ids.map((id) => [id, false])));
      if (ids.length === 0)
        return isWatching ? location.stopGeofencingAsync(GEOFENCE_TASK) : undefined;
      await location.startGeofencingAsync(
        GEOFENCE_TASK,
        fences.map(({ id, center, radius }) => ({
          identifier: id,
          latitude: center.lat,
          longitude: center.lng,
          radius,
        })),
      );
    },
  };
}
