import { decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { CLIENT_IDS } from '../../../dev/providers/logins';
import { standInSignIn } from '../../../dev/providers/signIn';
import { consent } from '../../../test/emulator/server/consent';
import { exchangeCode, revokeGrant } from './providers';

vi.mock('firebase-functions/logger');
afterEach(() => void vi.useRealTimers());

const REFUSED = { code: 'permission-denied' };
const UNAVAILABLE = { code: 'unavailable' };
const answering = (fetch) => ({ ...standInSignIn, fetch });

const withIdToken = (change) =>
  answering(async (url, init) => {
    const reply = await (await standInSignIn.fetch(url, init)).json();
    return Response.json({ ...reply, id_token: reply.id_token && (await change(reply.id_token)) });
  });

describe.each(['kakao', 'naver', 'apple'])('%s', (provider) => {
  const exchange = (access, authorization = consent(provider, 'mina')) =>
    exchangeCode(access, provider, authorization);

  it('names the user behind a code, once, and can unlink them', async () => {
    const authorization = consent(provider, 'mina');
    const grant = await exchange(standInSignIn, authorization);
    expect(grant).toMatchObject({ subject: `${provider}-mina`, clientId: CLIENT_IDS[provider] });
    await expect(revokeGrant(standInSignIn, grant)).resolves.toBeUndefined();
    await expect(exchange(standInSignIn, authorization)).rejects.toMatchObject(REFUSED);
  });

  it('refuses a token issued to another app', async () => {
    const foreign = consent(provider, 'mina', 'other-app');
    await expect(exchange(standInSignIn, foreign)).rejects.toMatchObject(REFUSED);
  });

  it.each([
    ['an unsigned', (token) => new UnsecuredJWT(decodeJwt(token)).encode()],
    [
      'a forged',
      async (token) =>
        new SignJWT(decodeJwt(token))
          .setProtectedHeader({ alg: 'RS256' })
          .sign((await generateKeyPair('RS256')).privateKey),
    ],
    ['an expired', (token) => vi.setSystemTime((decodeJwt(token).exp + 60) * 1000) && token],
  ])('refuses %s token', async (_kind, change) => {
    await expect(exchange(withIdToken(change))).rejects.toMatchObject(REFUSED);
  });

  it('tells an outage from a refusal', async () => {
    for (const fetch of [
      () => Promise.reject(new Error()),
      async () => new Response(null, { status: 502 }),
    ]) {
      await expect(exchange(answering(fetch))).rejects.toMatchObject(UNAVAILABLE);
    }
  });

  it('takes a grant that is gone for unlinked, and a wrong secret for a failure', async () => {
    const grant = await exchange(standInSignIn);
    const revoke = (reply) =>
      revokeGrant(
        answering(async () => Response.json(reply, { status: 400 })),
        grant,
      );
    const [gone, wrongSecret] =
      provider === 'kakao'
        ? [{ code: -101 }, { code: -401 }]
        : [{ error: 'invalid_grant' }, { error: 'invalid_client' }];
    await expect(revoke(gone)).resolves.toBeUndefined();
    await expect(revoke(wrongSecret)).rejects.toMatchObject(UNAVAILABLE);
  });
});
