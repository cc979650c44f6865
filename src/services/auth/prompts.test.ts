import { createHash } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { SimulatedPhone } from '../../../dev/phone/phone';
import { createCore } from '../core';
import { offeredProviders, promptForApple, promptForCode } from './prompts';

const sha256 = (text: string, encoding: 'hex' | 'base64url') =>
  createHash('sha256').update(text).digest(encoding);

function phoneWith(os: 'ios' | 'android') {
  const phone = new SimulatedPhone({ os, launch: createCore, user: { signsIn: async () => 'me' } });
  const platform = { ...phone.open().platform, functionsUrl: 'https://functions.example' };
  const signIn = platform.signIn!;
  const browse = vi.fn(signIn.webBrowser.openAuthSessionAsync);
  signIn.webBrowser = { openAuthSessionAsync: browse };
  const asked = () => Object.fromEntries(new URL(browse.mock.calls[0][0]).searchParams);
  return { platform, signIn, browse, asked };
}

test.each(['kakao', 'naver'] as const)('%s is asked for a code, with PKCE', async (provider) => {
  const { platform, asked } = phoneWith('ios');
  const request = (await promptForCode(platform, provider)) as Record<string, string>;
  expect(asked()).toMatchObject({
    response_type: 'code',
    scope: 'openid',
    state: request.state,
    redirect_uri: 'https://functions.example/authRedirect',
    code_challenge: sha256(request.codeVerifier, 'base64url'),
  });
});

test('an answer to some other request is refused', async () => {
  const { platform, browse } = phoneWith('android');
  browse.mockResolvedValue({ type: 'success', url: 'seulseul://auth?code=x&state=other' });
  await expect(promptForCode(platform, 'kakao')).rejects.toMatchObject({
    status: 'PERMISSION_DENIED',
  });
});

test('Apple gets the nonce hashed, and Firebase gets it raw', async () => {
  const android = phoneWith('android');
  const { proof } = await promptForApple(android.platform);
  expect(android.asked().nonce).toBe(sha256(proof.rawNonce, 'hex'));

  const { platform, signIn } = phoneWith('ios');
  const signInAsync = vi.fn(signIn.appleSheet!.signInAsync);
  signIn.appleSheet = { signInAsync };
  const { rawNonce } = (await promptForApple(platform)).proof;
  expect(signInAsync).toHaveBeenCalledWith({ nonce: sha256(rawNonce, 'hex') });
});

test.each([
  ['ios', ['naver', 'apple']],
  ['android', ['naver']],
] as const)('%s offers only the providers that are set up', (os, offered) => {
  const { platform, signIn } = phoneWith(os);
  signIn.clientIds = { naver: 'id', kakao: '' };
  expect(offeredProviders(platform)).toEqual(offered);
});
