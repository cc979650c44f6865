import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { MODES, routeSchema } from '@/domain/travel';
import { at, scratchFolder } from '../../../test/support/planner';
import { run, stop, TEST_DATASET, timetableOf } from '../../../test/support/timetables';
import { buildTransitPack } from '../../../tools/transit/pack/build';
import { PACK_FORMAT, writePack } from '../packs/folder';
import { encodePack } from '../packs/format';
import { createTravelHandlers, RequestError } from './handlers';

const REQUEST = {
  origin: stop('A'),
  destination: stop('C'),
  mode: 'transit',
  arriveBy: at('15:00'),
};

const handlersOn = (packsDir) =>
  createTravelHandlers({ packsDir, now: () => Date.parse(at('12:00')) });

function withTransit() {
  const folder = scratchFolder();
  writePack(folder, 'transit', buildTransitPack(timetableOf([run('1', 'A 14:30, C 14:40')])));
  return handlersOn(folder);
}

test.each([
  [null, /expected object/],
  [{ ...REQUEST, mode: 'bike' }, /^mode: /],
  [{ ...REQUEST, origin: { lat: 127, lng: 37.5 } }, /^origin\.lat: /],
  [{ ...REQUEST, arriveBy: '2027-03-09T15:00:00' }, /^arriveBy: /],
  [{ ...REQUEST, arriveBy: '0001-01-01T00:00:00Z' }, /^arriveBy: .*2000/],
  [{ ...REQUEST, arriveBy: undefined, departAt: '9999-12-31T23:59:00Z' }, /^departAt: .*2100/],
  [{ ...REQUEST, arriveBy: undefined }, /exactly one/],
  [{ ...REQUEST, departAt: at('14:00') }, /exactly one/],
  [{ ...REQUEST, lastTrain: true }, /^lastTrain: /],
])('a bad request is refused with its cause (%#)', async (request, cause) => {
  const error = await withTransit()
    .plan(request)
    .catch((error) => error);
  expect(error).toBeInstanceOf(RequestError);
  expect(error.message).toMatch(cause);
});

test('an overlong search is refused', () => {
  expect(() => withTransit().places({ query: '강'.repeat(101) })).toThrow(RequestError);
});

test.each([
  [stop('A'), stop('A')],
  [stop('A'), { lat: 90, lng: 0 }],
  [{ lat: -37.5, lng: -53.2 }, stop('A')],
])('any two points on Earth get a valid answer (%#)', async (origin, destination) => {
  const route = await withTransit().plan({ ...REQUEST, origin, destination });
  expect(routeSchema.parse(route).trainDeparture).toBeNull();
});

test.each(MODES)('with no packs, a trip by %s is an estimate', async (mode) => {
  const route = await handlersOn(scratchFolder()).plan({ ...REQUEST, mode });
  expect(route.basis).toBe('distance');
});

test('sources lists each dataset with its credit and date', () => {
  expect(withTransit().sources()).toEqual({ datasets: [TEST_DATASET] });
});

test('a pack of another format is refused, with what to do', async () => {
  const folder = scratchFolder();
  const pack = encodePack({ meta: { format: PACK_FORMAT + 1 }, arrays: {} });
  writeFileSync(join(folder, 'transit.pack'), pack);
  await expect(handlersOn(folder).plan(REQUEST)).rejects.toThrow(/transit\.pack.*npm run data/);
});
