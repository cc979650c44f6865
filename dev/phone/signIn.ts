import type {
  AuthDiscoveryDocument,
  AuthRequestConfig,
  AuthSessionResult,
} from 'expo-auth-session';
import type { WebBrowserResultType } from 'expo-web-browser';
import type { SignInPrompts } from '@/services/auth/platform';
import { appleCredential, authorize, CLIENT_IDS } from '../providers/logins';
import type { SimulatedPhone } from './phone';
import type { AppProcess } from './process';

async function sha256(text: string): Promise<number[]> {
  return [...new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text)))];
}

/** expo-auth-session cannot load in Node. The browser's phone uses the real class. */
class AuthRequest {
  readonly state = crypto.randomUUID();
  readonly codeVerifier = crypto.randomUUID() + crypto.randomUUID();

  constructor(private readonly config: AuthRequestConfig) {}

  async makeAuthUrlAsync({ authorizationEndpoint }: AuthDiscoveryDocument): Promise<string> {
    const { clientId, redirectUri, responseType, scopes, usePKCE, extraParams } = this.config;
    const query = new URLSearchParams({
      ...extraParams,
      client_id: clientId,
      redirect_uri: redirectUri,
      response_type: responseType ?? 'code',
      state: this.state,
    });
    if (scopes) query.set('scope', scopes.join(' '));
    if (usePKCE !== false) {
      const digest = btoa(String.fromCharCode(...(await sha256(this.codeVerifier))));
      query.set('code_challenge', digest.replaceAll('+', '-').replaceAll('/', '_').slice(0, -1));
      query.set('code_challenge_method', 'S256');
    }
    return `${authorizationEndpoint}?${query}`;
  }

  parseReturnUrl(url: string): AuthSessionResult {
    const params = Object.fromEntries(new URL(url).searchParams);
    const type = params.state === this.state && !params.error ? 'success' : 'error';
    return { type, params, url, errorCode: null, authentication: null };
  }
}

const DIGESTS = {
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (_algorithm, text) =>
    (await sha256(text)).map((byte) => byte.toString(16).padStart(2, '0')).join(''),
} as SignInPrompts['crypto'];

/** The in-app browser and Apple's sheet, on the stand-in providers. */
export function signInPrompts(phone: SimulatedPhone, process: AppProcess): SignInPrompts {
  // Offline, the page does not load and the user can only close it.
  const loginAt = async (site: string) =>
    phone.state.airplane ? undefined : phone.user.signsIn(site);

  const webBrowser: SignInPrompts['webBrowser'] = {
    async openAuthSessionAsync(url) {
      const login = await loginAt(new URL(url).host);
      if (login === undefined) return { type: 'cancel' as WebBrowserResultType };
      return { type: 'success', url: authorize(url, login) };
    },
  };
  const appleSheet: SignInPrompts['appleSheet'] = {
    async signInAsync() {
      const login = await loginAt('Sign in with Apple');
      if (!login) throw Object.assign(new Error('Canceled'), { code: 'ERR_REQUEST_CANCELED' });
      const withheld = { state: null, fullName: null, email: null, realUserStatus: 1 };
      return { user: login, ...withheld, ...appleCredential(login) };
    },
  };
  return {
    AuthRequest,
    crypto: DIGESTS,
    clientIds: CLIENT_IDS,
    webBrowser: process.whileAlive(webBrowser),
    appleSheet: phone.state.os === 'ios' ? process.whileAlive(appleSheet) : undefined,
  };
}
