import { once } from 'node:events';
import { createServer } from 'node:http';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE } from '@/domain/time';
import { MAX_FEED_BYTES, parsedFeed, urlFeed } from './feed';

let now;
const clock = () => now;
const text = (body) => Buffer.from(body).toString();

beforeEach(() => {
  now = Date.parse('2027-03-09T12:00:00+09:00');
  vi.spyOn(console, 'warn')
    .mockClear()
    .mockImplementation(() => {});
});

async function serve(respond) {
  const handler = vi.fn((_, response) => respond(response));
  const server = createServer(handler).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return { handler, feed: urlFeed(`http://127.0.0.1:${server.address().port}/?key=secret`, clock) };
}

test('a feed is read once a minute, however many ask', async () => {
  let version = 0;
  const { feed } = await serve((response) => response.end(`version ${++version}`));
  const together = await Promise.all([feed(), feed()]);
  expect(together.map(({ body }) => text(body))).toEqual(['version 1', 'version 1']);
  now += MINUTE - 1;
  expect(text((await feed()).body)).toBe('version 1');
  now += 1;
  expect(await feed()).toEqual({ body: Buffer.from('version 2'), readAt: now });
});

test.each([
  ['refuses', (response) => response.writeHead(503).end('Busy')],
  ['hangs up', (response) => response.destroy()],
  ['never finishes', (response) => response.write('A start')],
  ['is too large', (response) => response.end(Buffer.alloc(MAX_FEED_BYTES + 1))],
])('a feed that %s is ignored for a minute, and its key is not logged', async (_, respond) => {
  const { feed, handler } = await serve(respond);
  expect([await feed(), await feed()]).toEqual([undefined, undefined]);
  expect(handler).toHaveBeenCalledOnce();
  expect(console.warn).toHaveBeenCalledExactlyOnceWith(expect.not.stringContaining('secret'));
});

test('a body is parsed once, and dropped when it is over five minutes old', async () => {
  const readAt = now;
  const parse = vi.fn(text);
  const read = parsedFeed(async () => ({ body: Buffer.from('speeds'), readAt }), clock, parse);
  expect(await read()).toBe('speeds');
  now += 5 * MINUTE;
  expect(await read()).toBe('speeds');
  expect(parse).toHaveBeenCalledOnce();
  now += 1;
  expect(await read()).toBeUndefined();
});

test('an unreadable body does not leave the one before in force', async () => {
  const bodies = ['1', '{', '{'];
  const feed = async () => ({ body: Buffer.from(bodies.shift()), readAt: now });
  const read = parsedFeed(feed, clock, (body) => JSON.parse(text(body)));
  expect([await read(), await read(), await read()]).toEqual([1, undefined, undefined]);
});
