import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { CALLER_HEADER } from '@/api/schemas/http';
import { MINUTE } from '@/domain/time';
import { callable } from './callable';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function twiceAMinute() {
  const endpoint = callable({ maxInstances: 1, maxBytes: 10, callsPerMinute: 2 }, () => {});
  return (phone, address = 'carrier') => {
    const headers = { [CALLER_HEADER]: phone, 'x-forwarded-for': address };
    const rawRequest = { rawBody: Buffer.alloc(1), get: (name) => headers[name] };
    return endpoint.run({ rawRequest }).then(
      () => 'answered',
      ({ code }) => code,
    );
  };
}

describe('rate limits', () => {
  it('hold one phone back for a minute, and not its neighbours', async () => {
    const call = twiceAMinute();
    expect([await call('a'), await call('a'), await call('b')]).toEqual(Array(3).fill('answered'));
    for (let count = 0; count < 200; count++) expect(await call('a')).toBe('resource-exhausted');
    expect(await call('b')).toBe('answered');
    vi.advanceTimersByTime(MINUTE);
    expect(await call('a')).toBe('answered');
  });

  it('hold back an address that makes up ids and earlier hops', async () => {
    const call = twiceAMinute();
    for (let id = 0; id < 100; id++)
      expect(await call(`${id}`, `hop-${id}, home`)).toBe('answered');
    expect(await call('new', 'another-hop, home')).toBe('resource-exhausted');
    expect(await call(undefined, 'home')).toBe('resource-exhausted');
    expect(await call('new', 'office')).toBe('answered');
  });
});
