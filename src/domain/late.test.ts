import { expect, it } from 'vitest';
import { departureNow } from './late';
import { stepOf } from './nextStep';

const iso = (time) => `2027-03-09T${time}:00+09:00`;
const at = (time) => Date.parse(iso(time));
const train = (leave, arrive) => ({
  leaveAt: iso(leave),
  arriveAt: iso(arrive),
  legs: [{ kind: 'rail' }],
});
const plan = {
  occurrence: { start: at('15:00'), end: at('15:45'), choices: { mode: 'transit' } },
  source: 'cached',
  route: train('14:12', '14:55'),
  leaveAt: at('14:12'),
  arriveAt: at('14:55'),
} as never;

it('offline, keeps the last known train while it can be caught, then allows for a wait', () => {
  const answers = {
    exact: ({ time }) => (time === at('14:18') ? { route: train('14:22', '15:05') } : undefined),
  } as never;
  const arrivals = ['14:12', '14:18', '14:22', '14:23'].map(
    (now) => departureNow(plan, answers, at(now)).arriveAt,
  );
  expect(arrivals).toEqual(['14:55', '15:05', '15:05', '15:11'].map(at));
});

it('helps someone who overslept until they arrive or the appointment is over', () => {
  expect(stepOf(plan, 'idle', at('15:04'))?.phase).toBe('leave');
  expect(stepOf(plan, 'arrived', at('15:04'))).toBeUndefined();
  expect(stepOf(plan, 'idle', at('15:45'))).toBeUndefined();
});
