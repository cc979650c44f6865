import { expect, test } from 'vitest';
import type { Plan } from '@/domain/plan';
import { SEOUL } from '@/domain/time';
import type { Route } from '@/domain/travel';
import { rideText } from '@/i18n/trips';
import { wordsFor } from '@/i18n/words';
import { at, plannerFor } from '../../../test/support/planner';
import { allDay, bus, timetableOf } from '../../../test/support/timetables';
import { stepsOf } from './steps';

const headwayRoutes = [bus(['D', 'E', 'F'], '05:00', '23:00')];
const timetable = timetableOf(allDay(), { headwayRoutes });
const words = wordsFor('en', SEOUL);
const routeBetween = (from: string, to: string) =>
  plannerFor(timetable)(from, to, { arriveBy: at('15:00') });

function stepsAlong(route: Route) {
  const choices = { level: 'normal', bring: [], mode: 'transit' };
  const plan = {
    occurrence: { start: Date.parse(at('15:00')), choices },
    route,
    source: 'live',
    fromHome: true,
    prepMinutes: 0,
    travelMinutes: route.travelMinutes,
    leaveAt: Date.parse(route.leaveAt),
    arriveAt: Date.parse(route.arriveAt),
  };
  return stepsOf(plan as unknown as Plan, words);
}

test.each([
  ['a train', 'A', 'C', false],
  ['a bus', 'D', 'F', true],
  ['an estimate', 'A', 'I', true],
])('the arrival is as exact as %s', async (_, from, to, approximate) => {
  const steps = stepsAlong(await routeBetween(from, to));
  expect(steps.at(-1)).toMatchObject({ title: 'Arrive', approximate });
});

test('a late train is still met when it was due', async () => {
  const route = await routeBetween('A', 'C');
  const [, usual] = stepsAlong(route);
  Object.assign(route.legs[1], { departAt: at('14:45:30'), delaySeconds: 300 });
  const [, leave, ride] = stepsAlong(route);
  expect(leave.notes).toBe(usual.notes);
  expect(ride.notes).toContain('14:40');
  expect(rideText(route.legs[1], words)).toContain('14:40');
});

test('a drive gives the minutes allowed, and those that lead to its arrival', () => {
  const [leaveAt, arriveAt] = [at('14:06'), at('14:47')];
  const legs = [{ kind: 'drive', departAt: leaveAt, arriveAt }];
  const [, leave] = stepsAlong({ travelMinutes: 54, leaveAt, arriveAt, legs } as Route);
  expect(leave.notes).toContain('54 min · usually 41 min');
});
