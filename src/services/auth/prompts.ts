import type { AuthRequestConfig } from 'expo-auth-session';
import { ApiError } from '@/api/client';
import {
  APP_RETURN_URL,
  AUTHORIZE_URLS,
  PROVIDERS,
  REDIRECT_FUNCTION,
  type AccountRequest,
  type Provider,
} from '@/api/schemas/account';
import type { Platform } from '../platform';
import { REFUSED, type AppleProof } from '../sync/cloud';
import type { SignInPrompts } from './platform';

/** The user closed the provider's page, or said no there. */
export const CANCELLED = 'CANCELLED';
const REFUSALS = ['access_denied', 'user_cancelled_authorize'];

export function offeredProviders({ signIn }: Platform): Provider[] {
  return PROVIDERS.filter(
    (provider) => signIn?.clientIds[provider] || (provider === 'apple' && signIn?.appleSheet),
  );
}

function promptsOf({ signIn }: Platform): SignInPrompts {
  if (!signIn) throw new Error('This build offers no sign-in');
  return signIn;
}

interface Authorized {
  params: Record<string, string>;
  codeVerifier: string;
  redirectUri: string;
}

async function authorize(
  platform: Platform,
  provider: Provider,
  config: Partial<AuthRequestConfig>,
): Promise<Authorized> {
  const { AuthRequest, webBrowser, clientIds } = promptsOf(platform);
  const redirectUri = `${platform.functionsUrl}/${REDIRECT_FUNCTION}`;
  const request = new AuthRequest({ ...config, clientId: clientIds[provider] ?? '', redirectUri });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: AUTHORIZE_URLS[provider] });
  // `promptAsync` would wait for the HTTPS redirect, which only passes the answer on to the app.
  const returned = await webBrowser.openAuthSessionAsync(url, APP_RETURN_URL);
  if (returned.type !== 'success') throw new ApiError(CANCELLED);
  // This also checks that the answer carries this request's `state`.
  const answer = request.parseReturnUrl(returned.url);
  const params = 'params' in answer ? answer.params : {};
  if (answer.type !== 'success' || !params.code) {
    throw new ApiError(REFUSALS.includes(params.error) ? CANCELLED : REFUSED);
  }
  return { params, codeVerifier: request.codeVerifier ?? '', redirectUri };
}

/** Asks Kakao or Naver for a code, which only the server can exchange. */
export async function promptForCode(
  platform: Platform,
  provider: Exclude<Provider, 'apple'>,
): Promise<AccountRequest> {
  const { params, ...request } = await authorize(platform, provider, { scopes: ['openid'] });
  return { action: 'signIn', provider, code: params.code, state: params.state, ...request };
}

/** `proof` is for Firebase. `link` lets the server revoke the grant when the account is deleted. */
export async function promptForApple(
  platform: Platform,
): Promise<{ proof: AppleProof; link: AccountRequest }> {
  const { appleSheet, crypto } = promptsOf(platform);
  const rawNonce = platform.crypto.randomUUID();
  const nonce = await crypto.digestStringAsync(crypto.CryptoDigestAlgorithm.SHA256, rawNonce);

  if (!appleSheet) {
    const { params, redirectUri } = await authorize(platform, 'apple', {
      responseType: 'code id_token',
      usePKCE: false,
      extraParams: { response_mode: 'form_post', nonce },
    });
    return {
      proof: { idToken: params.id_token, rawNonce },
      link: { action: 'linkApple', code: params.code, redirectUri },
    };
  }
  const { identityToken: idToken, authorizationCode: code } = await appleSheet
    .signInAsync({ nonce })
    .catch((error: { code?: string }) => {
      throw new ApiError(error.code === 'ERR_REQUEST_CANCELED' ? CANCELLED : REFUSED);
    });
  if (!idToken || !code) throw new ApiError(REFUSED);
  return { proof: { idToken, rawNonce }, link: { action: 'linkApple', code } };
}
