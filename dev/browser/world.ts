import { floorToMinute } from '@/domain/time';
import { noonOfNextWorkday, SimulatedClock } from '../phone/clock';
import { encodeWorld, type Traffic, type World, WORLD_COOKIE, worldIn } from '../world';

const YEAR_IN_SECONDS = 365 * 24 * 60 * 60;

const otherPages = new BroadcastChannel(WORLD_COOKIE);

let world: World = worldIn(document.cookie) ?? {
  clock: { at: noonOfNextWorkday(Date.now()), since: Date.now() },
};

/** Shared with this browser's other phones. It signals each minute, and each change to the world. */
export const clock = new SimulatedClock(world.clock);

export const currentWorld = (): World => world;

function publish(): void {
  document.cookie = `${WORLD_COOKIE}=${encodeWorld(world)}; path=/; max-age=${YEAR_IN_SECONDS}`;
  otherPages.postMessage(world);
}

export function changeTraffic(changes: Traffic): void {
  world = { ...world, ...changes };
  publish();
  clock.changes.emit();
}

if (!worldIn(document.cookie)) publish();

clock.changes.on(() => {
  if (clock.setting === world.clock) return;
  world = { ...world, clock: clock.setting };
  publish();
});

otherPages.onmessage = ({ data }: MessageEvent<World>) => {
  world = data;
  clock.adopt(world.clock);
};

let minute = floorToMinute(clock.now());
clock.changes.on(() => (minute = floorToMinute(clock.now())));
setInterval(() => {
  if (floorToMinute(clock.now()) !== minute) clock.changes.emit();
}, 1000);
