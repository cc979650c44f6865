import { createStore, type StoreApi } from 'zustand/vanilla';
import { UNDO_WINDOW } from '@/domain/appointment';
import { MINUTE } from '@/domain/time';
import type { Appointments } from '../appointments/appointments';
import type { Statuses } from '../appointments/statuses';
import { createIdentify, type Identify } from '../auth/identify';
import type { Session, User } from '../auth/session';
import type { Base } from '../base';
import { coalesce } from '../serial';
import { appointmentMapping } from './appointmentMapping';
import { ignoreOutage, type Cloud } from './cloud';
import { createConnection, type Connection } from './connection';
import { disown } from './disown';
import { createMirror, type Mirror } from './mirror';
import { createScan } from './scan';
import { settingsMapping } from './settingsMapping';
import { createStatusSender } from './statusSender';
import { createUndoHold } from './undoHold';
import { within } from './within';
import { createWriter } from './writer';

/** How many records hold changes that the server lacks, and how many of those it has refused. */
interface Backlog {
  unsent: number;
  refused: number;
}

export interface Sync {
  connection: Connection;
  backlog: StoreApi<Backlog>;
  copies: Mirror['copies'];
  identify: Identify;
  /** Picks up what changed and sends the queue. It fails if the server cannot be reached. */
  flush(): Promise<void>;
  /** The same, as far as it gets within the time that a background run has. It never fails. */
  exchange(): Promise<void>;
  /** Makes a task part of every exchange, which is tried again if the task fails. */
  onExchange(task: (user: User) => Promise<void>): void;
  /** Also offers the refused writes again. */
  retry(): Promise<void>;
  /** Lets deletes go without waiting for the user to undo them. */
  endUndo(): void;
  /** Counts every month, not only those in memory. */
  countUnsent(): Promise<number>;
}

interface Parts {
  cloud: Cloud;
  session: Session;
  appointments: Appointments;
  statuses: Statuses;
}

/** Both systems end a background run after about 30 seconds. */
const EXCHANGE_LIMIT = 20_000;
const FIRST_RETRY = 1000;

export function createSync(base: Base, { cloud, session, appointments, statuses }: Parts): Sync {
  const { device, toasts, words } = base;
  const writer = createWriter(cloud);
  const parts = { cloud, session, writer };
  const undo = createUndoHold(base, appointments.table);
  const records = createMirror(base, parts, {
    ...appointmentMapping(base, appointments.table),
    mustWait: undo.holds,
  });
  const mirrors = [createMirror(base, parts, settingsMapping(base)), records];
  const { copies } = records;
  const identify: Identify = createIdentify({
    ...parts,
    rewind: () => connection.rewind(),
    disown: () => disown(base, appointments.table),
  });
  const connection = createConnection(base, { ...parts, identify });
  mirrors.forEach((mirror) => connection.onDocs(mirror.receive));
  const statusSender = createStatusSender(base, {
    appointments,
    statuses,
    copies,
    identify,
    writer,
  });

  const scan = createScan(base, session, appointments.table);
  const backlog = createStore<Backlog>(() => ({ unsent: 0, refused: 0 }));
  const extraTasks: ((user: User) => Promise<void>)[] = [];
  let retryDelay = FIRST_RETRY;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let undoTimer: ReturnType<typeof setTimeout> | undefined;

  let unsentRecords = 0;
  function showBacklog(refused = backlog.getState().refused): void {
    backlog.setState({ unsent: unsentRecords + statusSender.countUnsent(), refused });
  }

  function takeStock(): string[] {
    const { uid, provider } = session.get();
    const states = uid ? mirrors.flatMap((it) => [...it.backlog({ uid, provider }).values()]) : [];
    unsentRecords = states.length;
    showBacklog(states.filter((state) => state === 'refused').length);
    if (uid) void base.track(scan.note(states.length === 0));
    return states;
  }

  const flush = coalesce(() =>
    connection.whenCurrent(async (user) => {
      const { refused } = backlog.getState();
      for (const mirror of mirrors) await mirror.send(user);
      await scan.complete(user);
      await records.send(user);
      takeStock();
      if (backlog.getState().refused <= refused) return;
      toasts.getState().show({ text: words.getState().t('account.refusedToast') });
    }),
  );

  function retryNow(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    if (device.getState().active) void exchange();
  }

  function retryLater(): void {
    if (retryTimer || !device.getState().active) return;
    retryTimer = setTimeout(retryNow, retryDelay);
    retryDelay = Math.min(2 * retryDelay, MINUTE);
  }

  async function attempt(task: () => Promise<unknown>): Promise<void> {
    if (!session.get().uid || !device.getState().online) return;
    await base.track(
      within(EXCHANGE_LIMIT, task()).catch((error: unknown) => {
        retryLater();
        ignoreOutage(error);
      }),
    );
  }

  const exchange = (): Promise<void> =>
    attempt(async () => {
      const catchUp = (user: User): Promise<unknown> =>
        Promise.all([flush(), ...extraTasks.map((task) => task(user))]);
      await Promise.all([statusSender.send(), connection.whenCurrent(catchUp)]);
      retryDelay = FIRST_RETRY;
    });

  function sendChanges(): void {
    const states = takeStock();
    if (states.includes('due')) void attempt(flush);
    clearTimeout(undoTimer);
    undoTimer = states.includes('waiting') ? setTimeout(sendChanges, UNDO_WINDOW) : undefined;
  }

  for (const { store } of [appointments.table, base.settings.table]) store.subscribe(sendChanges);
  for (const { store } of [statuses.table, copies]) {
    store.subscribe(() => {
      showBacklog();
      void attempt(statusSender.send);
    });
  }
  connection.state.subscribe(({ phase }) => {
    if (phase === 'lost') retryLater();
    // The screens now say that all is well, so what failed must not wait out its timer.
    else if (phase === 'live' && retryTimer) retryNow();
  });
  session.store.subscribe(({ uid }, before) => {
    if (uid !== before.uid) writer.forgetRefusals();
    if (!uid) connection.close();
    takeStock();
  });
  base.db.onOpen(() => {
    if (!device.getState().active) return;
    void exchange();
    // A delete that a kill left waiting needs its timer again.
    sendChanges();
  });
  device.subscribe(({ online, active }, before) => {
    if (online === before.online && active === before.active) {
      if (undoTimer) sendChanges();
      return;
    }
    // Leaving the app ends the offer to undo, since no timer would run to send the delete.
    if (!active && undoTimer) undo.end();
    if (!online) connection.close();
    else if (active) void exchange();
    else void attempt(statusSender.send);
    sendChanges();
    connection.closeIfIdle();
  });

  return {
    connection,
    backlog,
    copies,
    identify,
    flush,
    endUndo: undo.end,
    exchange: () => base.db.open().then(exchange),
    onExchange: (task) => void extraTasks.push(task),
    retry() {
      writer.forgetRefusals();
      takeStock();
      return exchange();
    },
    async countUnsent() {
      await appointments.table.loadAll();
      return takeStock().length;
    },
  };
}
