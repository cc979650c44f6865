import { expect, test } from 'vitest';
import { seoulIso } from '@/domain/time';
import { MemoryDisk } from '../../dev/phone/disk';
import storeV1 from '../fixtures/store-v1.json';
import { SoloPhone } from '../support/soloPhone';

// The demo week, with edits and an import, as release 1.0.0 stored it. Never write it again.
test('a store in format 1 opens whole', async () => {
  const phone = new SoloPhone({ disk: new MemoryDisk(new Map(Object.entries(storeV1))) });
  const core = await phone.after(phone.open());
  const plans = await phone.plansOn('2027-03-01', '2027-12-31');
  expect(
    plans.map(({ occurrence }) => `${seoulIso(occurrence.start).slice(5, 16)} ${occurrence.title}`),
  ).toEqual([
    '03-09T15:00 Client meeting',
    '03-09T16:30 Coffee with Sora',
    '03-09T19:30 Barbecue dinner',
    '03-10T07:30 Swimming',
    '03-11T11:00 Dentist',
    '03-13T13:00 Cousin’s wedding',
    '03-15T19:00 Book club',
    '03-17T08:00 Swimming',
    '03-19T07:30 Swimming',
    '03-24T07:30 Swimming',
    '03-26T07:30 Swimming',
    '03-31T07:30 Swimming',
    '04-02T07:30 Swimming test',
    '07-20T14:00 Imported lecture',
  ]);
  expect(plans[7]).toMatchObject({ prepMinutes: 15, travelMinutes: 12, source: 'typed' });
  expect(core.statuses.table.get(plans[0].occurrence.id)).toMatchObject({
    status: 'preparing',
    packed: ['Laptop'],
  });
  expect(core.settings.get()).toMatchObject({
    home: { name: '신림역' },
    themeColor: '#16A34A',
    remindAgain: true,
  });
  expect(core.recentPlaces.store.getState()[0].name).toBe('강남역');

  const { session, friends, rosters } = core.social;
  const dinner = plans[2].occurrence;
  await Promise.all([rosters.load(dinner.appointment.id), core.importing.load()]);
  expect(session.getState().profile?.displayName).toBe('Mina');
  expect(friends.contacts.getState()).toMatchObject([{ name: 'Jun', standing: 'friend' }]);
  expect(rosters.store.getState().companyAt(dinner, phone.clock.now()).companions).toMatchObject([
    { name: 'Jun' },
  ]);
  expect(core.importing.links.values()).toHaveLength(2);
  expect(core.db.state.getState()).toEqual({ phase: 'open', damaged: 0 });
});
