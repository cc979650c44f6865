import { signInAnonymously } from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { TEST_START } from '../../dev/phone/clock';
import { sampleStation } from '../../dev/sample/stations';
import { FUNCTIONS_PATH } from '../../dev/stack';
import { encodeWorld, WORLD_COOKIE } from '../../dev/world';
import { newClient, stack } from '../support/stack';

async function planIn(traffic, mode) {
  const world = encodeWorld({ clock: { at: TEST_START }, ...traffic });
  const [origin, destination] = ['신림', '강남'].map(sampleStation);
  const data = { origin, destination, mode, arriveBy: '2027-03-09T13:30:00+09:00' };
  const response = await fetch(`${stack().url}${FUNCTIONS_PATH}/plan`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', cookie: `other=1; ${WORLD_COOKIE}=${world}` },
    body: JSON.stringify({ data }),
  });
  return (await response.json()).result;
}

const ridesOf = (route) => route.legs.filter(({ kind }) => kind === 'rail');

test("the emulators run the real rules, so a stranger's read is denied", async () => {
  const { auth, firestore } = newClient();
  await signInAnonymously(auth);
  await expect(getDoc(doc(firestore, 'profiles/someone'))).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('a simulated jam slows the drive, for the browser that caused it alone', async () => {
  const [jammed, usual] = await Promise.all([planIn({ jam: true }, 'car'), planIn({}, 'car')]);
  expect([jammed.basis, usual.basis]).toEqual(['realtime', 'typical']);
  expect(jammed.travelMinutes).toBeGreaterThan(usual.travelMinutes + 5);
});

test('simulated late trains reach the plan', async () => {
  const route = await planIn({ trains: { line: '2호선', lateMinutes: 7 } }, 'transit');
  expect(route.basis).toBe('realtime');
  expect(ridesOf(route)).toMatchObject([{ line: '2호선', delaySeconds: 420 }]);
});

test('a plan goes round a line whose trains are cancelled', async () => {
  const usual = await planIn({}, 'transit');
  const route = await planIn({ trains: { line: '2호선', cancelled: true } }, 'transit');
  expect(ridesOf(route).map(({ line }) => line)).not.toContain('2호선');
  expect(route.travelMinutes).not.toBe(usual.travelMinutes);
});
