import { type BrowserPhone, openPhone } from './phone';

type Options = Parameters<typeof openPhone>[0];

export const sessionOf = (phone: BrowserPhone) =>
  phone.core((core) => core.social.session.getState());
export const codeOf = async (phone: BrowserPhone) => (await sessionOf(phone)).profile!.friendCode;

export async function openNamedPhone(name: string, options: Options) {
  const phone = await openPhone(options);
  await phone.core((core, it) => core.social.profile.setName(it), name);
  return phone;
}

/** Mina lives at Sillim and Jun at Jamsil. They are friends, and share a clock. */
export async function openFriends(options: Options = {}) {
  const mina = await openNamedPhone('Mina', { home: '신림', ...options });
  const jun = await openNamedPhone('Jun', { home: '잠실', beside: mina, ...options });
  await mina.core((core, code) => core.social.friends.add(code), await codeOf(jun));
  await jun.core((core, code) => core.social.friends.add(code), await codeOf(mina));
  return { mina, jun };
}

/** Invites a friend, who accepts, without the screens. */
export async function shareWith(id: string, owner: BrowserPhone, guest: BrowserPhone) {
  const { uid } = await sessionOf(guest);
  await owner.core((core, it) => core.social.sharing.invite(it.id, [it.uid!]), { id, uid });
  await guest.page.waitForFunction(
    (it) => window.simulator?.phone.app?.appointments.table.get(it),
    id,
  );
  await guest.core((core, it) => core.social.sharing.accept(it), id);
}
