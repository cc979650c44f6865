import { MINUTE, type Instant } from '@/domain/time';
import type { Feed } from '../types';

const CACHED_FOR = MINUTE;
const FRESH_FOR = 5 * MINUTE;
/** Well inside the 8 seconds for which the app waits. */
const TIMEOUT = 2000;
export const MAX_FEED_BYTES = 8 * 2 ** 20;

/** A stamp far ahead of the clock is as untrustworthy as an old one. */
export function isFresh(producedAt: Instant, now: Instant): boolean {
  return Math.abs(now - producedAt) <= FRESH_FOR;
}

async function download(url: string): Promise<Uint8Array> {
  const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT) });
  if (!response.ok) throw new Error(`status ${response.status}`);
  const chunks: Uint8Array[] = [];
  let size = 0;
  await response.body?.pipeTo(
    new WritableStream<Uint8Array>({
      write(chunk) {
        size += chunk.length;
        if (size > MAX_FEED_BYTES) throw new Error(`over ${MAX_FEED_BYTES} bytes`);
        chunks.push(chunk);
      },
    }),
  );
  return Buffer.concat(chunks);
}

/** Failures are cached too, so that a dead feed holds up one request a minute and not all. */
export function urlFeed(url: string, now: () => Instant): Feed {
  let last: { readAt: Instant; reading: ReturnType<Feed> } | undefined;
  return () => {
    const readAt = now();
    if (!last || Math.abs(readAt - last.readAt) >= CACHED_FOR) {
      const reading = download(url).then(
        (body) => ({ body, readAt }),
        // The address may hold the operator's key.
        (error: Error) => ignore(error.message.replaceAll(url, 'its address')),
      );
      last = { readAt, reading };
    }
    return last.reading;
  };
}

function ignore(cause: string): undefined {
  console.warn(`A live feed was ignored: ${JSON.stringify(cause)}`);
}

/** Parses each body once. Gives nothing when the feed is unset, stale or unreadable. */
export function parsedFeed<T>(
  feed: Feed | undefined,
  now: () => Instant,
  parse: (body: Uint8Array) => T,
): () => Promise<T | undefined> {
  let last: { body: Uint8Array; value?: T } | undefined;
  return async () => {
    try {
      const reading = await feed?.();
      if (!reading || !isFresh(reading.readAt, now())) return undefined;
      const { body } = reading;
      if (!last || (last.body !== body && Buffer.compare(last.body, body) !== 0)) {
        last = { body };
        last.value = parse(body);
      }
      return last.value;
    } catch (error) {
      return ignore(String(error));
    }
  };
}
