import type { LocationRegion } from 'expo-location';
import { metersBetween, type Point } from '@/domain/geo';
import type { Platform } from '@/services/platform';
import { permissionCalls } from './permissions';
import type { SimulatedPhone } from './phone';
import type { PermissionName } from './state';

const EVENT_TYPES = { Enter: 1, Exit: 2 } as const;
const GEOFENCE_LIMITS = { ios: 20, android: 100 };

export const centerOf = (region: LocationRegion): Point => ({
  lat: region.latitude,
  lng: region.longitude,
});

export const isInside = (region: LocationRegion, point: Point): boolean =>
  metersBetween(centerOf(region), point) <= region.radius;

/** Tells a task which of its regions were crossed since `from`, or without it, the state of all. */
export function reportRegions(phone: SimulatedPhone, task: string, from?: Point): void {
  const { os, app, position, geofences, permissions } = phone.state;
  // Android does not restart a terminated app for a geofence.
  if (permissions.backgroundLocation !== 'granted' || (os === 'android' && app === 'killed'))
    return;
  for (const region of geofences[task] ?? []) {
    const inside = isInside(region, position);
    if (from && isInside(region, from) === inside) continue;
    // iOS ignores `notifyOnEnter`.
    const wanted = inside ? os === 'ios' || region.notifyOnEnter : region.notifyOnExit;
    if (wanted === false) continue;
    const eventType = inside ? EVENT_TYPES.Enter : EVENT_TYPES.Exit;
    phone.runTasks([task], { eventType, region: { ...region, state: eventType } });
  }
}

/** As `reportRegions`, once the call that led to it has returned. */
export function reportRegionsSoon(phone: SimulatedPhone, task: string): void {
  const { process } = phone;
  phone.track(Promise.resolve().then(() => process?.alive && reportRegions(phone, task)));
}

/** expo-location, as the app sees it. */
export function locationCalls(phone: SimulatedPhone): Platform['location'] {
  const foreground = permissionCalls(phone, 'location');
  const background = permissionCalls(phone, 'backgroundLocation');
  function need(permission: PermissionName): void {
    if (phone.state.permissions[permission] !== 'granted') {
      throw new Error('Not authorized to use location services');
    }
  }
  return {
    GeofencingEventType: EVENT_TYPES as Platform['location']['GeofencingEventType'],
    getForegroundPermissionsAsync: foreground.get,
    requestForegroundPermissionsAsync: foreground.request,
    getBackgroundPermissionsAsync: background.get,
    requestBackgroundPermissionsAsync: background.request,
    async getCurrentPositionAsync() {
      need('location');
      const { lat: latitude, lng: longitude } = phone.state.position;
      const unknown = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
      return {
        coords: { latitude, longitude, accuracy: 10, ...unknown },
        timestamp: phone.clock.now(),
      };
    },
    async hasStartedGeofencingAsync(task) {
      if (phone.state.os === 'android') need('backgroundLocation');
      return task in phone.state.geofences;
    },
    async startGeofencingAsync(task, regions = []) {
      need('backgroundLocation');
      if (regions.length === 0) throw new Error('Regions array cannot be empty.');
      if (regions.length > GEOFENCE_LIMITS[phone.state.os]) throw new Error('Too many geofences.');
      phone.change({ geofences: { ...phone.state.geofences, [task]: regions } });
      reportRegionsSoon(phone, task);
    },
    async stopGeofencingAsync(task) {
      if (phone.state.os === 'android') need('backgroundLocation');
      const { [task]: stopped, ...geofences } = phone.state.geofences;
      if (!stopped) throw new Error(`Task '${task}' not found.`);
      phone.change({ geofences });
    },
  };
}
