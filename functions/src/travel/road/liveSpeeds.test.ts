import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { HOUR, MINUTE, seoulIso } from '@/domain/time';
import { at, expectedSeconds, roadPackOf, streetMap, tuesday } from '../../../../test/roads/maps';
import { weekOf } from '../../../../tools/road/speedTable';
import { parseRoadSpeeds } from './liveSpeeds';
import { createCarPlanner } from './plan';

const NOW = tuesday('12:00');
const STAMP = seoulIso(NOW);
const HEADER = 'link_id,speed_kmh,measured_at';

const pack = roadPackOf(
  streetMap(
    { a: [0, 0], b: [4000, 0], c: [2000, 1500], far: [0, -5000] },
    { 'a b': { name: '직진로' }, 'a c b': { name: '우회로' }, 'a far': {} },
  ),
  {
    links: new Map(['direct', 'bypass', 'other'].map((id) => [id, weekOf(30, 30)])),
    ways: new Map(
      [['direct'], ['bypass', 'bypass'], ['other']].map((forward, i) => [
        i + 1,
        { forward, backward: [] },
      ]),
    ),
    classes: new Map(),
  },
);

function plan(csv?: string, time = NOW) {
  const roadSpeeds = async () =>
    csv === undefined ? undefined : { body: Buffer.from(csv), readAt: NOW };
  const trip = { origin: at(0, 0), destination: at(4000, 0), time, anchor: 'departAt' as const };
  return createCarPlanner(pack, { now: () => NOW, roadSpeeds })(trip);
}
const bothAt = (kmh: number | string, stamp = STAMP) =>
  `${HEADER}\ndirect,${kmh},${stamp}\nbypass,${kmh},${stamp}`;

describe('live road speeds', () => {
  it('lengthen a drive through a jam, and shorten one on a clear road', async () => {
    const [usual, jammed, clear] = await Promise.all([plan(), plan(bothAt(10)), plan(bothAt(45))]);
    expect([usual.basis, jammed.basis, clear.basis]).toEqual(['typical', 'realtime', 'realtime']);
    expect(expectedSeconds(jammed)).toBeGreaterThan(expectedSeconds(usual) * 2.5);
    expect(expectedSeconds(clear)).toBeLessThan(expectedSeconds(usual));
  });

  it('send the route round a jam', async () => {
    expect((await plan()).legs[0].line).toBe('직진로');
    const route = await plan(`${HEADER}\ndirect,5,${STAMP}`);
    expect(route.legs[0].line).toBe('우회로');
  });

  it('leave a route alone when the jam is elsewhere', async () => {
    expect(await plan(`${HEADER}\nother,5,${STAMP}`)).toEqual(await plan());
  });

  it('fade with time, and are gone three hours ahead', async () => {
    const ahead = async (hours: number) =>
      expectedSeconds(await plan(bothAt(10), NOW + hours * HOUR));
    expect(await ahead(2)).toBeLessThan(await ahead(0));
    expect(await ahead(2)).toBeGreaterThan(await ahead(3));
    for (const time of [NOW + 3 * HOUR, NOW + 24 * HOUR, NOW - 24 * HOUR]) {
      expect(await plan(bothAt(10), time)).toEqual(await plan(undefined, time));
    }
  });

  it('do not count on a road staying clearer than usual', async () => {
    const [usual, clear] = await Promise.all([
      plan(undefined, NOW + HOUR),
      plan(bothAt(90), NOW + HOUR),
    ]);
    expect(clear.arriveAt).toBe(usual.arriveAt);
  });

  it.each([
    ['over five minutes old', bothAt(10, seoulIso(NOW - 6 * MINUTE))],
    ['from the future', bothAt(10, seoulIso(NOW + HOUR))],
    ['timed with no offset', bothAt(10, '2027-03-09T12:00:00')],
    ['zero', bothAt(0)],
    ['negative', bothAt(-1)],
    ['impossibly high', bothAt(999)],
    ['blank', bothAt('')],
    ['of unknown links', `${HEADER}\n__proto__,10,${STAMP}`],
    ['an error page', '<html lang="ko">Bad gateway</html>'],
    ['missing', ''],
  ])('are ignored when %s', async (_, csv) => {
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    expect(await plan(csv)).toEqual(await plan());
  });
});

describe('the road-speed CSV', () => {
  const read = (csv: string) => Object.fromEntries(parseRoadSpeeds(Buffer.from(csv)));

  it('reads the same however it is saved', () => {
    const property = fc.property(
      fc.constantFrom(',', ';', '\t', ', '),
      fc.constantFrom('\n', '\r\n', '\n\n'),
      fc.constantFrom('', '\uFEFF'),
      fc.constantFrom('', '"'),
      fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
      (separator, newline, mark, quote, order) => {
        const csv = [
          ['LINK_ID', 'Speed_kmh', 'measured_at', 'road'],
          ['0101', '12.5', STAMP, '종로'],
        ]
          .map((cells) => order.map((i) => quote + cells[i] + quote).join(separator) + newline)
          .join('');
        expect(read(mark + csv)).toEqual({ '0101': { kmh: 12.5, measuredAt: NOW } });
      },
    );
    fc.assert(property, { seed: 5 });
  });

  it("reads a spreadsheet's decimal commas and pointed ids", () => {
    expect(read(`Link ID;Measured at;Speed kmh\n101.0;${STAMP};12,5`)).toEqual({
      101: { kmh: 12.5, measuredAt: NOW },
    });
  });

  it("keeps a link's newest reading, and the rows around a bad one", () => {
    const csv = [
      HEADER,
      `a,10,${STAMP}`,
      'cut,1',
      `a,50,${seoulIso(NOW - MINUTE)}`,
      `b,20,${STAMP}`,
    ];
    expect(read(csv.join('\n'))).toEqual({
      a: { kmh: 10, measuredAt: NOW },
      b: { kmh: 20, measuredAt: NOW },
    });
  });

  it('names the column when no row can be used', () => {
    expect(() => read(`link_id,speed,measured_at\na,10,${STAMP}`)).toThrow('speed_kmh');
    expect(() => read(`${HEADER}\na,10,2027-03-09 12:00`)).toThrow('measured_at');
  });
});
