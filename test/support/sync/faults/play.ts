import { UNDO_WINDOW } from '@/domain/appointment';
import { TODAY, type SyncPhone } from '../syncPhone';
import type { Fault, Message } from '../wire';
import { Cast, type Action, type World } from './cast';

const MESSAGES: Message[] = ['write', 'call', 'read', 'signIn', 'listen', 'news'];

/** Something that can go wrong, such as Mina's second `write`. */
export interface Point {
  who: string;
  kind: Message | 'disk' | 'commit' | 'trigger';
  nth: number;
  about: string;
  isUsers: boolean;
}
export type Failure = Fault | 'fails' | 'staysFull' | 'kills' | 'late' | 'repeated';
export interface Breakage extends Point {
  failure: Failure;
  /** Whether the user then starts the app again, or carries on in it. */
  restarts?: boolean;
}

/** Whether a screen says that something is wrong or unfinished. */
function showsTrouble(user: SyncPhone) {
  const { core, social } = user;
  const isStale = user
    .occurrencesOn(TODAY)
    .some((it) => user.company(it.appointment.id).lastSeenAt);
  const { phase } = social.sync.connection.state.getState();
  const isCutOff = isStale || phase === 'lost' || phase === 'signedOut';
  return isCutOff || social.sync.backlog.getState().unsent > 0 || !!core.toasts.getState().current;
}

/** Does an action with one thing going wrong, then what a user would do about it. */
export async function play(world: World, action: Action, breakage?: Breakage) {
  const cast = new Cast(world);
  const { user, act, isOffered, afterwards, result } = await action(cast);
  const phones = [...cast.phones.values()];
  const everyone = async (step: (it: SyncPhone) => unknown) => {
    await Promise.all(phones.map(step));
    await world.settled();
  };
  await everyone((it) => it.reopen());
  for (const { phone, notices } of phones) {
    phone.change({ tray: phone.state.tray.filter((it) => !notices().includes(it)) });
  }

  const points: Point[] = [];
  let isArmed = true;
  let struck: SyncPhone | undefined;
  function reach(who: string, kind: Point['kind'], about = '') {
    if (!isArmed) return undefined;
    const nth = points.filter((it) => it.who === who && it.kind === kind).length;
    const victim = cast.phones.get(who) ?? user;
    points.push({ who, kind, nth, about, isUsers: victim === user });
    if (breakage?.who !== who || breakage.kind !== kind) return undefined;
    if (breakage.failure === 'staysFull' ? nth < breakage.nth : nth !== breakage.nth) return;
    struck = victim;
    return breakage.failure;
  }

  for (const [who, { phone, wire }] of cast.phones) {
    wire.exposed = MESSAGES;
    wire.linger = world.linger;
    wire.fault = (about) => reach(who, about.split(' ')[0] as Message, about) as Fault;
    phone.disk.beforeAccess = (access, key) => {
      const failure = access === 'write' && reach(who, 'disk', key);
      if (failure === 'kills') phone.kill();
      if (failure) throw new Error('disk full');
    };
  }
  Object.assign(world, {
    commitFails: () => !!reach('server', 'commit'),
    async deliver(trigger: () => Promise<void>) {
      const failure = reach('server', 'trigger');
      if (failure !== 'late') await trigger();
      if (failure) await world.linger().then(trigger);
    },
  });

  const outcome = await Promise.race([
    new Promise((resolve) => user.phone.kills.on(() => resolve('killed'))),
    act().then(
      () => 'done',
      (error) => error,
    ),
  ]);
  await world.settled();
  isArmed = false;
  const isKilled = phones.some(({ phone }) => !phone.app);
  const wasTold = isKilled || outcome !== 'done' || showsTrouble(struck ?? user);
  /** What the phones showed while nobody had reason to try again. */
  const untold = wasTold ? undefined : await cast.views();

  await everyone((it) => (!it.phone.app || (breakage?.restarts && it === struck)) && it.restart());
  // What could not be read is asked for again at the next connection.
  if (breakage?.failure === 'answerWrong') await struck?.reopen();
  if (isOffered ? wasTold && isOffered() : outcome !== 'done') await act();
  for (const { phone } of phones) phone.clock.advance(UNDO_WINDOW);
  await world.linger();
  await world.settled();
  await afterwards?.();
  await world.settled();
  return { cast, result, points, outcome, untold, wasStruck: !!struck };
}
