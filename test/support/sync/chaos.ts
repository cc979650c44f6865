import { expect } from 'vitest';
import { UNDO_WINDOW } from '@/domain/appointment';
import { occurrenceOn } from '@/domain/occurrences';
import { holdsNothing } from '@/domain/seriesParts';
import { DAY } from '@/domain/time';
import { valueAt } from '@/services/sync/fields';
import { seededRandom } from '../../../bench/stats';
import { TEST_START } from '../../../dev/phone/clock';
import type { SyncPhone } from './syncPhone';

/** The first is read at start-up. The second is read only on demand. */
const MONTHS = ['2027-03', '2027-09'];
const AFTER_SPLIT = { place: { name: 'Elsewhere' }, when: { durationMinutes: 90 } };
const FAULTS = ['requestLost', 'answerLost', 'answerLost', 'sentTwice'] as const;

interface Options {
  seed: number;
  steps: number;
  pause(): Promise<unknown>;
  /** Makes a check once the server's triggers have run. */
  eventually<T>(check: () => Promise<T>): Promise<T>;
}

/**
 * Two phones on one account, with wrong clocks, under random edits, outages, kills and replays.
 * Every edit writes a value that no other has, so the test can tell whose edit stands at the end.
 */
export async function runChaos(phones: SyncPhone[], { seed, steps, pause, eventually }: Options) {
  const random = seededRandom(Math.imul(seed, 2_654_435_761));
  const pick = <T>(items: readonly T[]) => items[Math.floor(random() * items.length)];
  let serial = 100_000;

  const living = new Set<string>();
  const skipped = new Map<string, Set<string>>();
  /** By the first part's id: all the parts, and what each split changed. */
  const series = new Map<
    string,
    { ids: string[]; changed: [date: number, field: 'place' | 'when'][] }
  >();
  /** Values that a user saw and then changed, by record and field. None may come back. */
  const replaced: { id: string; field: string; value: unknown }[] = [];
  const replacedColors: string[] = [];

  async function create(user: SyncPhone, repeats = random() < 0.6) {
    const month = pick(MONTHS);
    const repeat = repeats ? { rule: 'daily' as const, until: `${month}-25` } : undefined;
    living.add(await user.add({ title: `${++serial}`, day: `${month}-20`, repeat }));
  }

  /** Each phone changes a field of its own, from one of the last two dates on. */
  async function split(user: SyncPhone, id: string, month: string) {
    const date = pick([24, 25]);
    const day = `${month}-${date}`;
    const record = await user.phone.open().appointments.table.fetch(id);
    const occurrence = record?.deleted === false && user.occurrence(id, day);
    if (!occurrence) return;
    const field = user === phones[0] ? 'place' : 'when';
    const event = { [field]: { ...occurrence[field], ...AFTER_SPLIT[field] } };
    const later = await user.edit(id, { event }, 'following', day);
    const { ids = [id], changed = [] } = series.get(id) ?? {};
    series.set(id, { ids: [...ids, later.id], changed: [...changed, [date, field]] });
    living.add(later.id);
  }

  async function change(user: SyncPhone) {
    const record = pick(Object.values(await user.records()).filter((it) => !holdsNothing(it)));
    if (!record) return create(user);
    const { id, event, splitFrom } = record;
    const month = event.when.day.slice(0, 7);
    const day = `${month}-${pick([21, 22, 23])}`;
    const hasDay = !!event.repeat && !splitFrom && !!user.occurrence(id, day);
    const fresh = `${++serial}`;
    const replace = (field: string) => replaced.push({ id, field, value: valueAt(record, field) });
    const roll = random();

    if (roll < 0.12) {
      const scope = hasDay && random() < 0.6 ? 'this' : 'all';
      const occurrence = user.occurrence(id, scope === 'this' ? day : event.when.day);
      const undo = await user.core.appointments.remove(occurrence, scope);
      if (random() < 0.4) return traffic(user).then(undo);
      if (scope === 'all') living.delete(id);
      else skipped.set(id, new Set([...(skipped.get(id) ?? []), day]));
    } else if (roll < 0.3 && hasDay) {
      for (const each of random() < 0.6 ? phones : [user]) await split(each, id, month);
    } else if (roll < 0.45 && hasDay) {
      replace(`exceptions.${day}`);
      await user.edit(id, { event: { title: fresh } }, 'this', day);
    } else if (roll < 0.65) {
      replace('choices.bring');
      await user.edit(id, { choices: { bring: [fresh] } }, 'all', event.when.day);
    } else {
      replace('event.title');
      await user.edit(id, { event: { title: fresh } }, 'all', event.when.day);
    }
  }

  async function recolor(user: SyncPhone) {
    replacedColors.push(user.core.settings.get().themeColor);
    await user.core.settings.change({ themeColor: `#${++serial}` });
  }

  async function traffic({ wire }: SyncPhone) {
    for (let messages = random() * 30; messages > 0; messages--) {
      wire.pass(random());
      await pause();
    }
  }

  /** The kill can fall between any two writes to the disk. */
  async function kill(user: SyncPhone) {
    const { phone } = user;
    let writesLeft = Math.floor(random() * 8);
    const disk = Object.assign(phone.disk, {
      beforeAccess(kind: string) {
        if (kind !== 'write' || writesLeft-- !== 0) return;
        phone.kill();
        throw new Error('Killed');
      },
    });
    await traffic(user);
    disk.beforeAccess = () => {};
    phone.kill();
  }

  const fly = ({ phone }: SyncPhone) => phone.setAirplane(!phone.state.airplane && random() < 0.5);
  const drop = ({ wire }: SyncPhone) => wire.dropListeners();
  const wait = ({ phone }: SyncPhone) => phone.clock.advance(2 * UNDO_WINDOW);
  const misset = ({ phone }: SyncPhone) => phone.clock.set(TEST_START + (random() - 0.7) * 9 * DAY);
  const leave = ({ phone }: SyncPhone) => phone.leave();
  const actions = [create, recolor, kill, kill, fly, drop, wait, misset, leave];
  actions.push(...Array(6).fill(change), ...Array(8).fill(traffic));

  // One series that both phones have from the start.
  await create(phones[0], true);
  for (const user of phones) await user.reopen();
  for (const { wire } of phones) {
    wire.hold();
    wire.fault = () => (random() < 0.3 ? pick(FAULTS) : undefined);
  }
  for (let step = 0; step < steps; step++) {
    const user = pick(phones);
    await user.phone.open().db.open();
    await pause();
    await pick(actions)(user);
    await pause();
  }

  for (const { wire, phone } of phones) {
    wire.fault = () => undefined;
    wire.release();
    phone.setAirplane(false);
    phone.clock.set(TEST_START + 5 * DAY);
  }
  await phones[0].phone.open().db.open();
  await phones[0].liveAt('신림');
  for (const user of [...phones, ...phones]) await user.reopen();

  return eventually(async () => {
    const [first, second] = await Promise.all(phones.map((user) => user.records()));
    expect(second).toEqual(first);
    expect(new Set(Object.keys(first))).toEqual(living);
    for (const { id, field, value } of replaced) {
      if (living.has(id)) expect(valueAt(first[id], field), field).not.toEqual(value);
    }
    for (const id of living) {
      expect(new Set(Object.keys(first[id].skipped))).toEqual(skipped.get(id) ?? new Set());
    }
    for (const { ids, changed } of series.values()) {
      const parts = ids.flatMap((id) => first[id] ?? []);
      const on = (date: number) =>
        parts.flatMap((part) => occurrenceOn(part, part.event.when.day.slice(0, 8) + date) ?? []);
      const allowed = parts.length === ids.length ? [1] : [0, 1];
      for (const date of [24, 25])
        expect(allowed, `parts on the ${date}th`).toContain(on(date).length);
      if (parts.length < ids.length) continue;
      for (const [date, field] of changed)
        expect(on(date)[0][field]).toMatchObject(AFTER_SPLIT[field]);
    }
    const [one, other] = phones.map(({ core, phone, social }) => ({
      settings: core.settings.get(),
      alerts: phone.state.pending.map(({ id, at }) => `${at} ${id}`).sort(),
      backlog: social.sync.backlog.getState(),
    }));
    expect(other).toEqual(one);
    expect(replacedColors).not.toContain(one.settings.themeColor);
    expect(one.backlog).toEqual({ unsent: 0, refused: 0 });
    return first;
  });
}
