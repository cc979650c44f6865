import { AsyncLocalStorage } from 'node:async_hooks';
import type { IncomingMessage } from 'node:http';
import type { Instant } from '@/domain/time';
import { SimulatedClock } from '../phone/clock';
import { type World, worldIn } from '../world';

const worlds = new AsyncLocalStorage<World | undefined>();

/** Nothing for a caller that is not a simulated phone in a browser. */
export const callersWorld = (): World | undefined => worlds.getStore();

export function now(): Instant {
  const world = callersWorld();
  return world ? new SimulatedClock(world.clock).now() : Date.now();
}

/** The same function, answering each request at its caller's simulated time and traffic. */
export function inCallersWorld<HttpFunction extends (...args: never[]) => unknown>(
  httpFunction: HttpFunction,
): HttpFunction {
  return new Proxy(httpFunction, {
    apply: (target, self, args: [IncomingMessage]) =>
      worlds.run(worldIn(args[0].headers.cookie), () => Reflect.apply(target, self, args)),
  });
}
