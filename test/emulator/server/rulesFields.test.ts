import { deleteField } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { MAX_DISPLAY_NAME } from '@/api/schemas/social';
import {
  LEVELS,
  MAX_DURATION_MINUTES,
  MAX_PREP_MINUTES,
  MAX_THING_LENGTH,
  MAX_THINGS,
  MAX_TITLE,
  MAX_TRAVEL_MINUTES,
  REPEAT_RULES,
} from '@/domain/appointment';
import { MAX_ADDRESS, MAX_PLACE_NAME } from '@/domain/place';
import {
  APPEARANCES,
  DEFAULT_SETTINGS,
  defaultChoices,
  LANGUAGE_CHOICES,
  MAX_ARRIVE_EARLY_MINUTES,
} from '@/domain/settings';
import { STATUSES } from '@/domain/status';
import { shiftDay } from '@/domain/time';
import { MODES } from '@/domain/travel';
import { DELETION, EVENT, ON_THE_WAY, PLACE, WHEN } from './records';
import { friendship, openRulesWorld, participant } from './rulesWorld';

let world;
beforeAll(async () => void (world = await openRulesWorld()));
beforeEach(() => world.reset());
afterAll(() => world.close());

const PROFILE = 'profiles/owner';
const SETTINGS = 'profiles/owner/private/settings';
const PUSH = 'profiles/owner/private/push';
const PLAN = 'profiles/owner/plans/shared';
const SHARED = 'appointments/shared';
const placeOf = (uid) => `${SHARED}/participants/${uid}`;

describe('nobody can', () => {
  it.each([
    ['invite themselves by the member list', 'friend', SHARED, { guestIds: ['guest', 'friend'] }],
    [
      'invite themselves as a participant',
      'friend',
      placeOf('friend'),
      participant('friend', 'accepted'),
    ],
    ['come back after being removed', 'former', placeOf('former'), { invite: 'accepted' }],
    ['add a guest without the server', 'owner', SHARED, { guestIds: ['guest', 'stranger'] }],
    ["write another's status", 'owner', placeOf('guest'), ON_THE_WAY],
    ['answer for a guest', 'owner', placeOf('guest'), { invite: 'accepted' }],
    ['set a role', 'guest', placeOf('guest'), { role: 'owner' }],
    ["take another's name", 'guest', placeOf('guest'), { name: '주인' }],
    ["enter another's feed", 'guest', placeOf('guest'), { profileId: 'stranger' }],
    ['give an appointment away', 'owner', SHARED, { ownerId: 'guest' }],
    ['take an appointment over', 'guest', SHARED, { ownerId: 'guest' }],
    ["delete another's appointment", 'guest', SHARED, DELETION],
    ['leave their own appointment', 'owner', placeOf('owner'), { invite: 'declined' }],
    ['choose their code', 'owner', PROFILE, { friendCode: 'AAAAAAAA' }],
    [
      'befriend someone unasked',
      'stranger',
      'friendships/owner_stranger',
      friendship('stranger', 'accepted'),
    ],
    ['date a write themselves', 'owner', SHARED, { updatedAt: new Date(0) }],
    [
      'bring back a deleted occurrence',
      'owner',
      SHARED,
      { skipped: { '2027-03-11': deleteField() } },
    ],
    ['bring back every deleted occurrence', 'owner', SHARED, { skipped: deleteField() }],
    ['leave content in a deleted appointment', 'owner', SHARED, { deleted: true }],
  ])('%s', async (_what, role, path, fields) => {
    expect(await world.mayWrite(role, path, fields)).toBe(false);
  });

  it.each([PROFILE, SETTINGS, PUSH, PLAN, SHARED, placeOf('owner'), `${PROFILE}/private/billing`])(
    'give themselves an entitlement or a role in %s',
    async (path) => {
      expect(await world.mayWrite('owner', path, { premium: true })).toBe(false);
      expect(await world.mayWrite('owner', path, { role: 'admin' })).toBe(false);
    },
  );
});

describe("a queue's repeats", () => {
  it('a delete can be sent twice, and never undone', async () => {
    expect(await world.mayWrite('owner', SHARED, DELETION)).toBe(true);
    expect(await world.mayWrite('owner', SHARED, DELETION)).toBe(true);
    expect(await world.mayWrite('owner', SHARED, { deleted: false, event: EVENT })).toBe(false);
    expect(await world.mayWrite('owner', SHARED, { event: EVENT })).toBe(false);
  });

  it('a delete can arrive before its appointment', async () => {
    const write = (fields) =>
      world.mayWrite('owner', 'appointments/late', { ownerId: 'owner', ...fields });
    expect(await write(DELETION)).toBe(true);
    expect(await write({ deleted: false, event: EVENT })).toBe(false);
  });

  it('a guest accepts and leaves twice over, and cannot then return', async () => {
    const write = (fields) => world.mayWrite('guest', placeOf('guest'), fields);
    for (const invite of ['accepted', 'accepted', 'declined', 'declined']) {
      expect(await write({ invite })).toBe(true);
    }
    expect(await write({ invite: 'accepted' })).toBe(false);
    expect(await write(ON_THE_WAY)).toBe(false);
  });

  it("a deleted account's other phone adds nothing", async () => {
    const write = (id) =>
      world.mayWrite('friend', `appointments/${id}`, {
        ownerId: 'friend',
        deleted: false,
        event: EVENT,
      });
    expect(await write('before')).toBe(true);
    await world.server.doc('closedAccounts/friend').set({});
    expect(await write('after')).toBe(false);
    expect(
      await world.mayWrite('friend', 'profiles/friend/private/settings', { home: PLACE }),
    ).toBe(false);
  });
});

const text = (length) => '가'.repeat(length);
const upTo = (most, least = 0) => [
  [least, most],
  [least - 1, most + 1, 1.5, '1'],
];
const textUpTo = (most) => [
  [text(most), '🍜'.repeat(most)],
  [text(most + 1), 1],
];
const oneOf = (values) => [values, ['other', 1]];
const days = (count, value) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [shiftDay(WHEN.day, index), value]),
  );
const FLAG = oneOf([true, false]);
const COLOR = oneOf(['#16a34A']);
const INSTANT = [
  [0, Date.UTC(2027, 2, 10)],
  [-1, 1e18, 'now'],
];
const DAY = [['2027-12-31'], ['2027-13-01', '2027-3-1', '2027-03-10 and more', 1]];

const FIELDS = {
  [PROFILE]: {
    displayName: [textUpTo(MAX_DISPLAY_NAME)[0], ['', '  ', ...textUpTo(MAX_DISPLAY_NAME)[1]]],
  },
  [PUSH]: {
    token: [
      ['token', null],
      ['', text(10_000), 1],
    ],
  },
  [SETTINGS]: {
    home: [
      [null, PLACE],
      ['home', { lat: 91 }, { door: '1234' }],
    ],
    defaultMode: oneOf(MODES),
    defaultLevel: oneOf(LEVELS),
    levelMinutes: [[{ L1: 0, L4: MAX_PREP_MINUTES }], [{ L4: MAX_PREP_MINUTES + 1 }, { L5: 1 }, 1]],
    arriveEarlyMinutes: upTo(MAX_ARRIVE_EARLY_MINUTES),
    alreadyOut: FLAG,
    nightReminder: FLAG,
    remindAgain: FLAG,
    autoStatus: FLAG,
    themeColor: COLOR,
    appearance: oneOf(APPEARANCES),
    language: oneOf(LANGUAGE_CHOICES),
  },
  [PLAN]: {
    'choices.mode': oneOf(MODES),
    'choices.level': oneOf(LEVELS),
    'choices.prepMinutes': upTo(MAX_PREP_MINUTES),
    'choices.color': COLOR,
    'choices.typedTravel': [
      [null, { minutes: MAX_TRAVEL_MINUTES, path: 'a>b' }],
      [{ minutes: MAX_TRAVEL_MINUTES + 1 }, { other: 1 }],
    ],
    'choices.startFrom': oneOf(['home', 'previous', null]),
    'choices.alreadyOut': FLAG,
    'choices.bring': [
      [[], Array(MAX_THINGS).fill('🍜'.repeat(MAX_THING_LENGTH))],
      [Array(MAX_THINGS + 1).fill('a'), [text(5000)], 'a'],
    ],
    'choices.lastTrainAlert': FLAG,
    dayChoices: [[days(1000, { mode: 'car' })], [{ someday: { mode: 'car' } }, 1]],
    split: [[{ edited: ['choices.mode'] }], [{ edited: ['a b'] }, { merged: true }, 1]],
  },
  [SHARED]: {
    'event.title': textUpTo(MAX_TITLE),
    'event.place.name': textUpTo(MAX_PLACE_NAME),
    'event.place.nameEn': textUpTo(MAX_PLACE_NAME),
    'event.place.address': textUpTo(MAX_ADDRESS),
    'event.place.addressEn': textUpTo(MAX_ADDRESS),
    'event.place.lat': [
      [-90, 37.5],
      [90.1, NaN, '37'],
    ],
    'event.place.lng': [
      [180, 127.1],
      [-180.1, NaN, '127'],
    ],
    'event.when.day': DAY,
    'event.when.startMinute': upTo(1439),
    'event.when.durationMinutes': upTo(MAX_DURATION_MINUTES, 1),
    'event.when.zone': [['America/Argentina/Buenos_Aires'], ['', text(200)]],
    'event.repeat.rule': oneOf(REPEAT_RULES),
    'event.repeat.weekdays': [[[1, 7]], [[0], [8], 'mon']],
    'event.repeat.until': DAY,
    'event.repeat.skipHolidays': FLAG,
    event: [[EVENT], [{ note: 'more' }, { title: '' }, { place: deleteField() }]],
    exceptions: [[days(1000, { title: 'moved' })], [{ someday: { title: 'moved' } }, 1]],
    skipped: [[days(4000, true)], [{ '2027-03-11': false }, days(4001, true)]],
    splitFrom: [
      [null, 'earlier'],
      ['a/b', 1],
    ],
    split: [
      [{ day: WHEN.day, edited: ['exceptions.2027-03-11'], known: ['earlier'] }],
      [{ day: 'soon' }, { known: ['a/b'] }, { edited: 'all' }, { merged: true }, 1],
    ],
  },
  [placeOf('owner')]: {
    status: oneOf(STATUSES),
    statusAt: INSTANT,
    day: DAY,
    start: INSTANT,
    eta: INSTANT,
  },
};

describe.each(Object.entries(FIELDS))('types and bounds in %s', (path, fields) => {
  it.each(Object.entries(fields))('%s', async (field, [good, bad]) => {
    const outcomes = [];
    for (const value of [...good, ...bad]) {
      const nested = field.split('.').reduceRight((inner, key) => ({ [key]: inner }), value);
      outcomes.push(await world.mayWrite('owner', path, nested));
    }
    expect(outcomes).toEqual([...good.map(() => true), ...bad.map(() => false)]);
  });
});

it('a merged part takes edits and a delete, but not its first write again', async () => {
  const split = { day: WHEN.day, edited: [], known: [] };
  await world.server.doc(SHARED).update({ split: { ...split, merged: true } });
  const outcomes = [];
  for (const fields of [
    { split: { ...split, merged: deleteField() } },
    { event: EVENT },
    DELETION,
  ]) {
    outcomes.push(await world.mayWrite('owner', SHARED, fields));
  }
  expect(outcomes).toEqual([false, true, true]);
});

it('the rules know every setting and choice that the app has', () => {
  const choices = Object.keys(defaultChoices(DEFAULT_SETTINGS)).map((key) => `choices.${key}`);
  expect(Object.keys(FIELDS[SETTINGS]).sort()).toEqual(Object.keys(DEFAULT_SETTINGS).sort());
  expect(Object.keys(FIELDS[PLAN]).sort()).toEqual([...choices, 'dayChoices', 'split'].sort());
});
