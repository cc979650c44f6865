import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { REDIRECT_FUNCTION } from '@/api/schemas/account';
import { CALLER_HEADER } from '@/api/schemas/http';
import { routeSchema } from '@/domain/travel';
import { stack } from '../../support/stack';
import { post } from './people';
import { OTHER_PLACE, PLACE } from './records';

const TRIP = {
  origin: PLACE,
  destination: OTHER_PLACE,
  mode: 'transit',
  arriveBy: '2027-03-10T15:00:00+09:00',
};
const CRASH = {
  name: 'TypeError',
  message: '',
  frames: [],
  fatal: true,
  at: 1,
  os: 'ios',
  osVersion: '18',
  model: null,
  appVersion: '1.0.0',
};

describe('signed out', () => {
  it('plans a hundred trips in a burst', async () => {
    const caller = { [CALLER_HEADER]: randomUUID() };
    for (let count = 0; count < 100; count++) {
      expect(routeSchema.parse(await post('plan', TRIP, caller)).travelMinutes).toBeGreaterThan(0);
    }
  });

  it('finds places, lists the sources and reports a crash', async () => {
    expect((await post('places', { query: '강남역' })).places[0].name).toBe('강남역');
    expect((await post('sources', null)).datasets[0].sample).toBe(true);
    expect(await post('reportCrash', { reports: [CRASH] })).toEqual({});
  });

  it.each([
    [
      'friends',
      ['createProfile', 'add', 'accept', 'decline', 'cancel', 'remove', 'block', 'unblock'],
    ],
    ['sharing', ['invite', 'uninvite']],
    ['account', ['linkApple', 'prepareMerge', 'merge', 'delete']],
  ])('is refused by %s', async (name, actions) => {
    for (const action of actions) {
      expect(await post(name, { action, code: 'a', ticket: 'a' })).toEqual({
        error: 'UNAUTHENTICATED',
      });
    }
  });
});

it.each([
  ['an unknown mode', 'plan', { ...TRIP, mode: 'boat' }],
  ['an oversized request', 'plan', { ...TRIP, padding: 'a'.repeat(3000) }],
  ['a missing query', 'places', null],
  ['an unknown action', 'account', { action: 'testLogin' }],
  ['too many reports', 'reportCrash', { reports: Array(21).fill(CRASH) }],
])('refuses %s', async (_what, name, data) => {
  expect(await post(name, data)).toEqual({ error: 'INVALID_ARGUMENT' });
});

describe('the sign-in redirect', () => {
  async function destination(query, init) {
    const url = `${stack().functionsUrl}/${REDIRECT_FUNCTION}?${query}`;
    return (await fetch(url, { ...init, redirect: 'manual' })).headers.get('location');
  }

  it('passes a code or a refusal to the app, and nothing else', async () => {
    expect(await destination('code=a%26b&state=s&next=elsewhere')).toBe(
      'seulseul://auth?code=a%26b&state=s',
    );
    expect(await destination('state=s&error=access_denied')).toBe(
      'seulseul://auth?state=s&error=access_denied',
    );
    expect(await destination('code=a&code=b')).toBe('seulseul://auth?error=invalid_request');
  });

  it("passes on Apple's posted form", async () => {
    const body = new URLSearchParams({ code: 'c', state: 's', id_token: 't', user: '{}' });
    expect(await destination('', { method: 'POST', body })).toBe(
      'seulseul://auth?code=c&state=s&id_token=t',
    );
  });
});
