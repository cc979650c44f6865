import { describe, expect, test } from 'vitest';
import { isEstimate } from '@/domain/plan';
import { shiftDay } from '@/domain/time';
import { draftFrom } from '../../dev/demo/drafts';
import { hhmm, routeTaking } from '../support/routes';
import { soloPhone, type SoloPhone } from '../support/soloPhone';

async function calendarOf(phone: SoloPhone) {
  const plans = await phone.plansOn('2027-03-09', '2027-05-31');
  return plans.map((plan) => [
    plan.occurrence.title,
    plan.occurrence.start,
    plan.prepMinutes,
    phone.core.statuses.of(plan),
  ]);
}

async function livedIn() {
  const phone = await soloPhone();
  const single = await (await phone.add())();
  const series = await phone.add({
    title: 'Gym',
    start: '19:00',
    repeat: { rule: 'daily', until: '2027-03-12' },
  });
  return { phone, single, third: await series('2027-03-11') };
}
type Lived = Awaited<ReturnType<typeof livedIn>>;

const ACTIONS: Record<string, (lived: Lived) => Promise<unknown>> = {
  'a new appointment': ({ phone }) => phone.add({ title: 'New', start: '17:00' }),
  'a move to another month': ({ phone, single }) =>
    phone.edit(single, { when: { day: '2027-05-20' } }),
  'a split series': ({ phone, third }) => phone.edit(third, { title: 'Swim' }, 'following'),
  'a delete': ({ phone, single }) =>
    phone.after(phone.core.appointments.remove(single.occurrence, 'all')),
  'a status': ({ phone, single }) => phone.after(phone.core.statuses.advance(single, 'moving')),
  'a setting': ({ phone }) => phone.after(phone.core.settings.setLevelMinutes('L2', 44)),
};

describe.each(Object.entries(ACTIONS))('%s', (_, act) => {
  async function outcomes() {
    const lived = await livedIn();
    const look = async () => ({
      calendar: await calendarOf(lived.phone),
      alerts: lived.phone.alerts(),
    });
    const [before, writesBefore] = [await look(), lived.phone.disk.writes];
    await act(lived);
    return { before, after: await look(), writes: lived.phone.disk.writes - writesBefore };
  }

  test.each(['fails', 'is the last before a kill'])(
    'is whole or absent when each write in turn %s',
    async (fault) => {
      const { before, after, writes } = await outcomes();
      expect(after).not.toEqual(before);
      for (let failing = 0; failing < writes; failing++) {
        const lived = await livedIn();
        const { phone } = lived;
        let count = 0;
        phone.disk.beforeAccess = (kind) => {
          const index = kind === 'write' ? count++ : -1;
          if (fault === 'fails' ? index === failing : index >= failing)
            throw new Error('disk full');
        };
        const saved = await act(lived).then(
          () => true,
          (error) => void phone.core.report(error),
        );
        if (!saved)
          expect(phone.core.toasts.getState().current?.text).toContain('couldn’t be saved');

        phone.kill();
        phone.disk.beforeAccess = undefined;
        await phone.restart();
        expect({ calendar: await calendarOf(phone), alerts: phone.alerts() }).toEqual(
          saved ? after : before,
        );
      }
    },
  );
});

describe('the store', () => {
  test('when unreadable is reported, keeps its alerts, takes no write, and opens on retry', async () => {
    const { phone } = await livedIn();
    const [stored, alerts] = [new Map(phone.disk.values), phone.alerts()];
    phone.disk.failReads = true;
    await phone.restart();
    await phone.wake();
    expect(phone.core.db.state.getState().phase).toBe('unreadable');
    await expect(phone.core.settings.change({ nightReminder: false })).rejects.toThrow();
    expect([phone.disk.values, phone.alerts()]).toEqual([stored, alerts]);

    phone.disk.failReads = false;
    await phone.after(phone.core.db.open());
    expect(await calendarOf(phone)).toHaveLength(5);
  });

  test('from a newer release is left alone', async () => {
    const { phone } = await livedIn();
    const stored = new Map(phone.disk.values.set('seulseul:format', '2'));
    await phone.restart();
    expect(phone.core.db.state.getState().phase).toBe('newerFormat');
    expect(phone.disk.values).toEqual(stored);
  });

  test.each([false, true])(
    'sets a damaged record aside and opens the rest (disk full: %s)',
    async (isFull) => {
      const { phone, single } = await livedIn();
      const key = [...phone.disk.values.keys()].find((it) =>
        it.endsWith(single.occurrence.appointment.id),
      )!;
      const damaged = phone.disk.values.get(key)!.slice(0, 80);
      phone.disk.values.set(key, damaged);
      phone.disk.failWrites = isFull;
      await phone.restart();
      expect(phone.core.db.state.getState()).toEqual({ phase: 'open', damaged: 1 });
      expect(await calendarOf(phone)).toHaveLength(4);
      expect([...phone.disk.values.values()]).toContain(damaged);
    },
  );

  test('opens whichever single value is damaged', async () => {
    const keys = [...(await livedIn()).phone.disk.values.keys()];
    for (const index of keys.keys()) {
      const { phone } = await livedIn();
      phone.disk.values.set([...phone.disk.values.keys()][index], '{"value":[nul');
      await phone.restart();
      expect([phone.core.db.state.getState().phase, phone.crashes]).toEqual(['open', []]);
    }
  });

  test('writes and reads no more with 10,000 past appointments than with none', async () => {
    const costs = [];
    for (const past of [0, 10_000]) {
      const { phone, single } = await livedIn();
      const { appointment } = single.occurrence;
      const records = Array.from({ length: past }, (_, index) => {
        const when = { ...appointment.event.when, day: shiftDay('2027-01-31', -(index % 1500)) };
        return { ...appointment, id: `past${index}`, event: { ...appointment.event, when } };
      });
      await phone.core.appointments.table.updateMany([], () => records.map((it) => [it.id, it]));
      let reads = 0;
      phone.disk.beforeAccess = (kind) => void (kind === 'read' && reads++);
      await phone.restart();
      const before = phone.disk.charactersWritten;
      await phone.add({ start: '17:00' });
      costs.push({ reads, written: phone.disk.charactersWritten - before });
    }
    expect(costs[0].written).toBeGreaterThan(0);
    expect(costs[1]).toEqual(costs[0]);
  });

  test('keeps one appointment when Save is tapped twice', async () => {
    const { phone, third } = await livedIn();
    const { appointments, settings } = phone.core;
    const draft = draftFrom(
      { title: 'New', place: '성수', day: '2027-03-20', start: '10:00' },
      settings.get(),
    );
    const rename = { event: { title: 'Swim' }, choices: {} };
    await Promise.all(
      [1, 2].flatMap(() => [
        appointments.create(draft, 'new'),
        appointments.edit(third.occurrence, rename, 'following', 'split'),
      ]),
    );
    expect((await calendarOf(phone)).map(([title]) => title)).toEqual([
      'Meeting',
      'Gym',
      'Gym',
      'Swim',
      'Swim',
      'New',
    ]);
  });
});

describe('the server', () => {
  const refuse = () => Promise.reject(new Error('refused'));

  test.each([
    ['refuses', refuse],
    ['answers nonsense', () => '<html>Sign in to Wi-Fi</html>'],
    ['answers negative minutes', (request) => routeTaking(-5, request)],
    [
      'answers for another time',
      (request) => routeTaking(20, { ...request, arriveBy: '2027-03-09T18:00:00+09:00' }),
    ],
  ])('that %s leaves an estimate with alerts, which a later answer corrects', async (_, answer) => {
    const phone = await soloPhone();
    phone.answer = answer;
    const plan = await phone.add();
    expect(await plan()).toMatchObject({ source: 'estimate', travelMinutes: 27 });
    expect(phone.alerts()).toHaveLength(3);

    phone.answer = () => 20;
    await phone.at('12:01');
    expect(await plan()).toMatchObject({ source: 'live', travelMinutes: 20 });
  });

  test('that is slow holds up no save, and its late answer lands on no edited appointment', async () => {
    const phone = await soloPhone();
    const replies: ((minutes: number) => void)[] = [];
    phone.answer = () => new Promise((resolve) => replies.push(resolve));
    const adding = phone.add();
    await expect.poll(() => phone.alerts()).toHaveLength(3);
    const editing = phone.edit((await phone.plansOn('2027-03-09'))[0], {
      when: { startMinute: 17 * 60 },
    });
    await expect.poll(() => replies).toHaveLength(2);
    replies[1](20);
    await expect.poll(() => phone.alerts().at(-1)).toBe('03-09 16:40 leave');
    replies[0](90);
    await Promise.all([adding, editing]);
    expect(phone.alerts().at(-1)).toBe('03-09 16:40 leave');
  });

  test('out of reach leaves the cached plan, marked as an estimate', async () => {
    const phone = await soloPhone();
    const plan = await phone.add();
    phone.setAirplane(true);
    const later = await phone.add({ day: '2027-03-10' });
    for (const it of [await plan(), await later()]) {
      expect([it.source, isEstimate(it), hhmm(it.leaveAt)]).toEqual(['cached', true, '14:40']);
    }
    expect((await later()).route).toBeUndefined();

    await phone.after(phone.setAirplane(false));
    expect((await later()).source).toBe('live');
    phone.answer = refuse;
    await phone.at('14:00');
    expect((await plan()).source).toBe('cached');
  });

  test('failing any one call costs only that answer, until the next run', async () => {
    for (let failing = 1; failing <= 6; failing++) {
      const phone = await soloPhone();
      phone.answer = () => (phone.requests.length === failing ? refuse() : 20);
      await phone.add({ repeat: { rule: 'daily', until: '2027-03-14' } });
      await phone.at('12:01');
      const plans = await phone.plansOn('2027-03-09', '2027-03-14');
      expect(plans.map(({ source }) => source)).toEqual(Array(6).fill('live'));
      expect(phone.requests).toHaveLength(7);
    }
  });
});
