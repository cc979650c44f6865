import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { paths } from '@/api/schemas/documents';
import { detailLink } from '@/domain/links';
import { formatFriendCode, friendLink } from '@/services/friends/links';
import { stationPlace } from '../../dev/demo/drafts';
import { db, stamped } from '../../functions/src/store';
import { on } from './screens';
import { codeOf, openFriends, openNamedPhone, sessionOf, shareWith } from './support/friends';
import { type BrowserPhone, openPhone } from './support/phone';

const DINNER = { title: 'Dinner', place: '강남', start: '15:00' };

const press = ({ page }: BrowserPhone, name: string | RegExp) => on(page).button(name).click();
const goTo = ({ page }: BrowserPhone, name: string) => on(page).tab(new RegExp(name)).click();
const sees = ({ page }: BrowserPhone, text: string | RegExp) => on(page).sees(text);
const openDetail = (phone: BrowserPhone, id: string) =>
  phone.openUrl(detailLink(`${id}@2027-03-09`));

test('acceptance 4: "Started preparing" shows in a friend’s Detail within 5 s', async () => {
  const { mina, jun } = await openFriends();
  await jun.answerPlans(20);
  const id = await mina.add(DINNER);
  await shareWith(id, mina, jun);
  await openDetail(mina, id);
  await on(mina.page).button('Jun Coming').waitFor();

  await jun.leave();
  await jun.setClock('14:10');
  await Promise.all([
    jun.press('Started preparing'),
    on(mina.page).button('Jun Getting ready').waitFor({ timeout: 5000 }),
  ]);
  expect(await jun.core((core) => core.statuses.table.values())).toMatchObject([
    { status: 'preparing' },
  ]);
  expect((await jun.state()).app).toBe('background');

  await jun.setClock('14:47');
  await jun.press('Leaving now');
  await sees(mina, 'Expected 15:07, 7 min late');
  await mina.setAirplane(true);
  await mina.advance(3);
  await sees(mina, 'Last seen 14:47');
  await press(mina, 'Back');
  await sees(mina, 'Jun · On the way · Last seen 14:47');

  await jun.press('Arrived');
  await mina.setAirplane(false);
  await sees(mina, 'Jun · Arrived');
});

test('acceptance 5: a guest’s plan starts from the guest’s own home', async () => {
  const { mina, jun } = await openFriends();
  const home = stationPlace('잠실');
  await jun.answerPlans(({ origin }) => (origin.lng === home.lng ? 25 : 90));
  const id = await mina.add(DINNER);
  await openDetail(mina, id);
  await press(mina, 'Share');
  await on(mina.page).checkbox('Jun').click();
  await press(mina, 'Send invitation (1)');
  await on(mina.page).button('Jun Invited').waitFor();

  await expect.poll(async () => (await jun.tray()).at(-1)?.title).toBe('Mina invited you');
  expect(await jun.pending()).toEqual([]);
  await jun.tap();
  await sees(jun, '14:35');
  await jun.page.getByRole('radio', { name: 'Polished' }).click();
  await sees(jun, '13:45');
  await press(jun, 'Accept');
  await on(mina.page).button('Jun Coming').waitFor();

  const plan = await jun.core((core, it) => core.plans.find(it), id);
  expect(plan).toMatchObject({ origin: home, fromHome: true, travelMinutes: 25, prepMinutes: 50 });
  expect(await jun.pending()).toHaveLength(3);

  await press(jun, 'Leave appointment');
  await press(jun, 'Leave appointment');
  await sees(mina, 'Not coming');
  expect(await jun.pending()).toEqual([]);
});

test('acceptance 10: signing in on a new phone restores friends and shared appointments', async () => {
  const { mina, jun } = await openFriends();
  await shareWith(await mina.add(DINNER), mina, jun);
  await shareWith(await jun.add({ title: 'Film', place: '삼성', start: '17:00' }), jun, mina);
  const alerts = async () => (await mina.pending()).map(({ id, at }) => [id, at]);
  const [login, code, before] = [randomUUID(), await codeOf(mina), await alerts()];

  await goTo(mina, 'Settings');
  for (const answer of [null, login]) {
    await mina.willSignInAs(answer);
    await press(mina, /^Sign in Optional/);
    await press(mina, 'Login with Kakao');
    await sees(mina, answer ? 'Everything is saved to your account' : /^Sign-in was cancelled/);
  }

  await mina.reinstall();
  await mina.setPermission('notifications', 'granted');
  await mina.willSignInAs(login);
  await press(mina, /Sign in$/);
  await press(mina, 'Login with Kakao');
  await sees(mina, 'Dinner');
  await sees(mina, 'Film');
  await goTo(mina, 'Friends');
  await on(mina.page).button('Options: Jun').waitFor();
  await sees(mina, formatFriendCode(code));
  expect(await alerts()).toEqual(before);
});

test('a newcomer picks a name, swaps codes, sees a conflict before answering, and blocks', async () => {
  const mina = await openPhone({ home: '신림' });
  const jun = await openNamedPhone('Jun', { home: '잠실', beside: mina });
  const code = await codeOf(jun);
  await mina.openUrl(friendLink(code));
  await press(mina, 'Continue');
  await sees(mina, 'Enter a name.');
  await mina.page.getByLabel('Display name').fill('Mina');
  await press(mina, 'Continue');
  await sees(mina, 'Send a friend request?');
  await press(mina, 'Add friend');
  await sees(mina, 'Request sent to Jun');

  await goTo(jun, 'Friends');
  await sees(jun, 'Friend requests');
  await press(jun, 'Accept: Mina');
  await on(mina.page).button('Options: Jun').waitFor();
  for (const [typed, answer] of [
    ['hello', /^A code has 8/],
    ['2222 2222', /^Nobody has that code/],
    [await codeOf(mina), /^That’s your own code/],
    [` ${formatFriendCode(code).toLowerCase()} `, 'You and Jun are already friends.'],
  ] as const) {
    await mina.page.getByLabel('Friend’s code').fill(typed);
    await press(mina, 'Add friend');
    await sees(mina, answer);
  }

  await jun.add({ title: 'Class', place: '왕십리', start: '14:00', minutes: 55 });
  await openDetail(mina, await mina.add({ ...DINNER, place: '신림' }));
  await press(mina, 'Share');
  await sees(mina, 'This appointment is at your home');
  await press(mina, 'Share anyway');
  await on(mina.page).checkbox('Jun').click();
  await mina.setAirplane(true);
  await press(mina, 'Send invitation (1)');
  await sees(mina, /^Couldn’t connect/);
  await mina.setAirplane(false);
  await press(mina, 'Send invitation (1)');

  await press(jun, /^Dinner Mina/);
  await sees(jun, /before “Class” ends/);
  await press(jun, 'Decline');
  await sees(mina, 'Not coming');
  await press(jun, 'Options: Mina');
  await press(jun, 'Block');
  await press(jun, 'Unblock: Mina');
  await sees(jun, 'No friends yet');

  let requests = 0;
  jun.page.on('request', (it) => void (it.postData()?.includes('"action":"add"') && requests++));
  await jun.page.getByLabel('Friend’s code').fill(await codeOf(mina));
  await on(jun.page).button('Add friend').dblclick();
  await sees(jun, 'Request sent to Mina');
  expect(requests).toBe(1);
});

test('signing out warns of unsent changes, and deleting the account starts over', async () => {
  const phone = await openPhone({ home: '신림' });
  await phone.willSignInAs(randomUUID());
  await phone.core((core) => core.social.account.signIn('apple'));
  await phone.setAirplane(true);
  await phone.add(DINNER);
  await goTo(phone, 'Settings');
  await sees(phone, '1 change is waiting to be sent');
  await press(phone, 'Sign out');
  await sees(phone, 'Sign out?');
  const { x, y } = (await on(phone.page).button('Sign out').boundingBox())!;
  await press(phone, 'Sign out');
  await sees(phone, '1 change hasn’t reached your account');
  // An impatient second tap must not land on "Discard".
  await phone.page.mouse.click(x + 40, y + 20);
  await press(phone, 'Discard and sign out');
  await sees(phone, 'Signed out');
  expect(await phone.pending()).toEqual([]);

  await phone.setAirplane(false);
  await press(phone, /Sign in$/);
  await press(phone, 'Sign in with Apple');
  await goTo(phone, 'Settings');
  await press(phone, 'Delete account');
  await press(phone, 'Delete everything');
  await sees(phone, 'Your account was deleted');
  expect(await phone.core((core) => core.settings.get().home)).toBeNull();
});

test('200 friends are drawn a screenful at a time, and can be searched when sharing', async () => {
  const phone = await openNamedPhone('Mina', { home: '신림', fontScale: 2 });
  const { uid } = await sessionOf(phone);
  const batch = db().batch();
  for (let number = 100; number < 300; number++) {
    const id = randomUUID();
    const names = { [uid!]: 'Mina', [id]: number === 299 ? '홍길동' : `가람 ${number}` };
    const friendship = { memberIds: [uid, id], names, state: 'accepted', requestedBy: id };
    batch.set(db().doc(paths.friendship(uid!, id)), stamped(friendship));
  }
  await batch.commit();

  await goTo(phone, 'Friends');
  await sees(phone, 'Your friends 200');
  expect(await phone.page.getByRole('button', { name: 'Options' }).count()).toBeLessThan(40);

  await openDetail(phone, await phone.add(DINNER));
  await press(phone, 'Share');
  await on(phone.page).field('Search friends').fill('ㅎㄱㄷ');
  await on(phone.page).checkbox('홍길동').click();
  await on(phone.page).button('Send invitation (1)').click({ trial: true });
});
