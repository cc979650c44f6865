import { describe, expect, it } from 'vitest';
import { MINUTE } from '@/domain/time';
import { createCarPlanner } from '../../functions/src/travel/road/plan';
import { tuesday } from '../../test/roads/maps';
import { samplePlaces } from './places';
import { sampleRoadPack } from './roads';
import { jamCsv } from './roadsJam';
import { sampleStation } from './stations';

const NOW = tuesday('12:00');
const pack = sampleRoadPack();
const plan = createCarPlanner(pack, { now: () => NOW });
const trip = {
  origin: sampleStation('시청'),
  destination: sampleStation('강남'),
  time: NOW + 90 * MINUTE,
  anchor: 'arriveBy' as const,
};

describe('the sample roads', () => {
  it('reach every sample place', async () => {
    const missed = [];
    for (const destination of samplePlaces()) {
      if ((await plan({ ...trip, destination })).caveat) missed.push(destination.name);
    }
    expect(missed).toEqual([]);
  });

  it('give a likely time across the river, marked as a sample', async () => {
    const route = await plan(trip);
    expect(route).toMatchObject({ basis: 'typical', datasets: [{ sample: true }] });
    expect(route.travelMinutes).toBeGreaterThan(30);
    expect(route.travelMinutes).toBeLessThan(55);
  });

  it('can be jammed', async () => {
    const roadSpeeds = async () => ({ body: Buffer.from(jamCsv(pack, NOW)), readAt: NOW });
    const jammed = await createCarPlanner(pack, { now: () => NOW, roadSpeeds })(trip);
    expect(jammed.basis).toBe('realtime');
    expect(jammed.travelMinutes).toBeGreaterThan((await plan(trip)).travelMinutes + 20);
  });
});
