import { expect, test } from 'vitest';
import { UNDO_WINDOW } from '@/domain/appointment';
import { occurrencesBetween } from '@/domain/occurrences';
import { scopesFor } from '@/domain/seriesEdits';
import { DAY, shiftDay } from '@/domain/time';
import { seededRandom } from '../../bench/stats';
import { TEST_START } from '../../dev/phone/clock';
import { Cast } from '../support/sync/faults/cast';
import { memoryWorld, withFakeTimers } from '../support/sync/memoryWorld';

withFakeTimers();

test.each(Array.from({ length: Number(process.env.SEEDS ?? 25) }, (_, index) => index + 1))(
  'the server changes nothing in a series that only one phone edits (seed %i)',
  async (seed) => {
    const random = seededRandom(Math.imul(seed, 2_654_435_761));
    const pick = (items) => items[Math.floor(random() * items.length)];
    const world = memoryWorld();
    if (seed % 2) world.delayTriggers();
    const cast = new Cast(world);
    const user = await cast.tablet();
    const { appointments } = user.core;
    await user.add({ repeat: { rule: 'weekly', weekdays: [1, 4], until: '2027-04-04' } });
    await world.settled();

    for (let step = 0; step < 12; step++) {
      user.phone.setAirplane(true);
      const records = Object.values(await user.records());
      const date = pick(occurrencesBetween(records, TEST_START, TEST_START + 60 * DAY));
      if (!date) return;
      const { repeat } = date.appointment.event;
      const changes = pick([
        { event: { title: `${step}` } },
        { choices: { mode: pick(['car', 'walk']) } },
        { event: { when: { ...date.when, startMinute: step * 60 } } },
        { event: { when: { ...date.when, day: shiftDay(date.when.day, pick([-5, -1, 1])) } } },
        { event: { repeat: repeat && { ...repeat, weekdays: [1, 2, 4] } } },
        { event: { repeat: repeat && { ...repeat, until: shiftDay(date.originalDay, 8) } } },
        { event: { repeat: null } },
        undefined,
      ]);
      const edit = changes && { event: {}, choices: {}, ...changes };
      const scope = pick(scopesFor(date, edit));
      await (edit ? appointments.edit(date, edit, scope) : appointments.remove(date, scope));
      if (step < 11 && random() < 0.6) continue;

      const { agenda } = (await cast.views()).tablet;
      user.phone.clock.advance(UNDO_WINDOW);
      user.phone.setAirplane(false);
      await world.settled();
      expect((await cast.views()).tablet).toMatchObject({ agenda, backlog: { unsent: 0 } });
    }
  },
);
