import type { SimulatedPhone } from '../phone/phone';
import { FUNCTIONS_PATH } from '../stack';

/** Fonts, images and code are part of an installed app, so they need no network. */
function needsNetwork(address: string | URL): boolean {
  const { origin, pathname, protocol } = new URL(address, location.href);
  if (!protocol.startsWith('http')) return false;
  return origin !== location.origin || pathname.startsWith(FUNCTIONS_PATH);
}

/** Auth and Firestore. Aborting also ends the streams that Firestore's listeners hold open. */
function cutFetch(connection: () => AbortSignal): void {
  const send = window.fetch.bind(window);
  window.fetch = (input, init) => {
    const request = input instanceof Request ? input : undefined;
    if (!needsNetwork(request?.url ?? String(input))) return send(input, init);
    const own = init?.signal ?? request?.signal;
    return send(input, { ...init, signal: AbortSignal.any([connection(), ...(own ? [own] : [])]) });
  };
}

/** axios. */
function cutXmlHttpRequest(connection: () => AbortSignal): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    private remote = false;

    override open(method: string, url: string | URL): void {
      this.remote = needsNetwork(url);
      super.open(method, url);
    }

    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (!this.remote) return super.send(body);
      const signal = connection();
      const fail = (): void => {
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
      };
      if (signal.aborted) return void setTimeout(fail);
      signal.addEventListener('abort', fail);
      this.addEventListener('loadend', () => signal.removeEventListener('abort', fail));
      super.send(body);
    }
  };
}

/** After an error, Firestore tests the network by loading an image from Google. */
function cutRemoteImages(): void {
  const source = Object.getOwnPropertyDescriptor(HTMLImageElement.prototype, 'src');
  Object.defineProperty(HTMLImageElement.prototype, 'src', {
    ...source,
    set(url: string) {
      source?.set?.call(this, needsNetwork(url) ? 'data:,' : url);
    },
  });
}

/** Makes airplane mode fail this page's requests, including those already under way. */
export function obeyAirplaneMode(phone: SimulatedPhone): void {
  let connection = new AbortController();
  function follow(): void {
    if (phone.state.airplane) connection.abort(new TypeError('Failed to fetch'));
    else if (connection.signal.aborted) connection = new AbortController();
  }
  follow();
  phone.changes.on(follow);
  cutFetch(() => connection.signal);
  cutXmlHttpRequest(() => connection.signal);
  cutRemoteImages();
}
