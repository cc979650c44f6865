import axios from 'axios';
import { ApiError, createApi } from '@/api/client';
import { firebaseIdentity } from '@/services/auth/firebaseIdentity';
import { UNREACHABLE, type Cloud, type Doc, type Observer } from '@/services/sync/cloud';
import type { SimulatedPhone } from '../../../dev/phone/phone';

/** `listen` opens a listener, and `news` is each batch of documents that one reports. */
export type Message = 'write' | 'call' | 'read' | 'signIn' | 'listen' | 'news';
export type Fault =
  | 'requestLost'
  | 'answerLost'
  | 'sentTwice'
  | 'requestSlow'
  | 'answerSlow'
  /** The phone gives up on it, and it reaches the server afterwards. */
  | 'requestOvertaken'
  | 'answerWrong';

const garbled = (doc: Doc): Doc => ({
  ...doc,
  data: Object.fromEntries(Object.keys(doc.data).map((field) => [field, [[]]])),
});

/** The app's own client, behind a Wi-Fi login page that answers every request with 200. */
function behindLoginPage(): Cloud['call'] {
  const { adapter } = axios.defaults;
  axios.defaults.adapter = async (config) => ({ data: '<html>', status: 200, config });
  const api = createApi('http://127.0.0.1', async () => '');
  axios.defaults.adapter = adapter;
  return firebaseIdentity(() => ({ authStateReady() {}, currentUser: null }), api).call;
}

/** What lies between one phone and the server. It counts traffic, and can delay or spoil it. */
export class Wire {
  /** Documents read, as Firestore bills them: a query that finds nothing costs one. */
  reads = 0;
  readonly written: string[] = [];
  readonly listeners = new Map<Observer, { path: string; stop(): void }>();
  /** Asked before each message of the `exposed` kinds. */
  fault: (about: string) => Fault | undefined = () => undefined;
  exposed: Message[] = ['write', 'call'];
  /** The wait of a slow message. */
  linger = async () => {};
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
    const faultOf = (kind: Message, about: string) =>
      this.exposed.includes(kind) ? this.fault(`${kind} ${about}`) : undefined;
    const later = (deliver: () => void) =>
      this.held ? this.held.push(deliver) : queueMicrotask(deliver);
    const leg = async (isLost = false) => {
      await new Promise<void>(later);
      if (isLost || phone.state.airplane || !process.alive) throw new ApiError(UNREACHABLE);
    };

    const exchange = async <T>(fault: Fault | undefined, send: () => Promise<T>) => {
      if (fault === 'requestSlow') await this.linger();
      if (fault === 'requestOvertaken') phone.track(Promise.allSettled([this.linger().then(send)]));
      await leg(fault === 'requestLost' || fault === 'requestOvertaken');
      try {
        if (fault === 'sentTwice') await send();
        return await send();
      } finally {
        if (fault === 'answerSlow') await this.linger();
        await leg(fault === 'answerLost');
      }
    };

    const listen = (path: string, observer: Observer, start: (it: Observer) => () => void) => {
      const inOrder: Doc[][] = [];
      let billed: Set<string> | undefined;
      let stalled: Promise<void> | undefined;
      const ifOpen = (tell: () => void) => () => this.listeners.has(observer) && tell();
      const lost = ifOpen(observer.lost);
      const deliver = () => later(ifOpen(() => observer.next(inOrder.shift()!)));
      const next = (docs: Doc[]) => {
        const before = billed?.size;
        billed ??= new Set();
        for (const doc of docs) billed.add(doc.path + doc.version);
        this.reads += before === undefined ? Math.max(1, billed.size) : billed.size - before;
        const fault = docs.length > 0 ? faultOf('news', path) : undefined;
        if (fault === 'answerLost') return later(lost);
        if (fault === 'answerSlow') phone.track((stalled = this.linger()));
        inOrder.push(fault === 'answerWrong' ? docs.map(garbled) : docs);
        return stalled ? stalled.then(deliver) : deliver();
      };
      const isLost = faultOf('listen', path) === 'requestLost';
      if (isLost) later(lost);
      const stopServer = isLost ? undefined : start({ lost, next });
      const stop = () => {
        this.listeners.delete(observer);
        stopWatchingKills();
        stopServer?.();
      };
      const stopWatchingKills = phone.kills.on(stop);
      this.listeners.set(observer, { path, stop });
      return stop;
    };

    const signIn =
      (how: 'signInAnonymously' | 'signInWithToken' | 'signInWithApple') =>
      (...args) =>
        exchange(faultOf('signIn', how), () => cloud[how](...args));

    return {
      ...process.whileAlive<Cloud>({
        ...cloud,
        signInAnonymously: signIn('signInAnonymously'),
        signInWithToken: signIn('signInWithToken'),
        signInWithApple: signIn('signInWithApple'),
        write: (write) =>
          exchange(faultOf('write', write.path), () => {
            this.written.push(write.path);
            return cloud.write(write);
          }),
        read: async (path) => {
          const fault = faultOf('read', path);
          const doc = await exchange(fault, () => {
            this.reads += 1;
            return cloud.read(path);
          });
          return doc && fault === 'answerWrong' ? garbled(doc) : doc;
        },
        call: (name, request, answer) => {
          const fault = faultOf('call', `${name} ${request.action}`);
          const call = fault === 'answerWrong' ? behindLoginPage() : cloud.call;
          return exchange(fault, () => call(name, request, answer));
        },
      }),
      follow: (feed, after, observer) =>
        listen(feed.collection, observer, (it) => cloud.follow(feed, after, it)),
      watch: (path, observer) => listen(path, observer, (it) => cloud.watch(path, it)),
    };
  }
}
