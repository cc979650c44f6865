import { ApiError } from '@/api/client';
import { UNREACHABLE, type Cloud, type Doc, type Observer } from '@/services/sync/cloud';
import type { SimulatedPhone } from '../../../dev/phone/phone';

type Fault = 'requestLost' | 'answerLost' | 'sentTwice';

/** What lies between one phone and the server. It counts traffic, and can delay or spoil it. */
export class Wire {
  /** Documents read, as Firestore bills them: a query that finds nothing costs one. */
  reads = 0;
  readonly written: string[] = [];
  readonly listeners = new Map<Observer, { path: string; stop(): void }>();
  /** Asked before each write and call. */
  fault: () => Fault | undefined = () => undefined;
  /** While this is set, messages wait here until the test lets them through. */
  private held?: (() => void)[];

  hold() {
    this.held ??= [];
  }

  /** Lets one waiting message through, picked by a number below 1. */
  pass(pick: number) {
    this.held?.splice(Math.floor(pick * this.held.length), 1)[0]?.();
  }

  release() {
    const { held = [] } = this;
    this.held = undefined;
    held.forEach((deliver) => deliver());
  }

  dropListeners() {
    [...this.listeners.keys()].forEach(({ lost }) => lost());
  }

  /** The cloud as the phone's present process reaches it. */
  carry(cloud: Cloud, phone: SimulatedPhone): Cloud {
    const process = phone.process!;
    const later = (deliver: () => void) =>
      this.held ? this.held.push(deliver) : queueMicrotask(deliver);
    const leg = async (isLost = false) => {
      await new Promise<void>(later);
      if (isLost || phone.state.airplane || !process.alive) throw new ApiError(UNREACHABLE);
    };

    const listen = (path: string, observer: Observer, start: (it: Observer) => () => void) => {
      const inOrder: Doc[][] = [];
      let billed: Set<string> | undefined;
      const stopServer = start({
        lost: observer.lost,
        next: (docs) => {
          const before = billed?.size;
          billed ??= new Set();
          for (const doc of docs) billed.add(doc.path + doc.version);
          this.reads += before === undefined ? Math.max(1, billed.size) : billed.size - before;
          inOrder.push(docs);
          later(() => this.listeners.has(observer) && observer.next(inOrder.shift()!));
        },
      });
      const stop = () => {
        this.listeners.delete(observer);
        stopWatchingKills();
        stopServer();
      };
      const stopWatchingKills = phone.kills.on(stop);
      this.listeners.set(observer, { path, stop });
      return stop;
    };

    return {
      ...process.whileAlive<Cloud>({
        ...cloud,
        write: async (write) => {
          const fault = this.fault();
          await leg(fault === 'requestLost');
          this.written.push(write.path);
          await cloud.write(write);
          if (fault === 'sentTwice') await cloud.write(write);
          await leg(fault === 'answerLost');
        },
        read: async (path) => {
          await leg();
          this.reads += 1;
          return cloud.read(path).finally(leg);
        },
        call: async (name, request, answer) => {
          const fault = this.fault();
          await leg(fault === 'requestLost');
          return cloud.call(name, request, answer).finally(() => leg(fault === 'answerLost'));
        },
      }),
      follow: (feed, after, observer) =>
        listen(feed.collection, observer, (it) => cloud.follow(feed, after, it)),
      watch: (path, observer) => listen(path, observer, (it) => cloud.watch(path, it)),
    };
  }
}
