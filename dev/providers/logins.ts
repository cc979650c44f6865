import { APP_RETURN_URL, AUTHORIZE_URLS, type Provider } from '@/api/schemas/account';

/** Demo people. Any other id works too, and is a new person. */
export const TEST_LOGINS = [
  { id: 'test-1', name: '테스트 1' },
  { id: 'test-2', name: '테스트 2' },
  { id: 'test-3', name: '테스트 3' },
];

export const CLIENT_IDS = {
  kakao: 'stand-in-kakao-client',
  naver: 'stand-in-naver-client',
  apple: 'stand-in.apple.web',
  appleNative: 'stand-in.apple.native',
};

/** What a provider would remember about a code. Here the code itself carries it. */
export interface Consent {
  provider: Provider;
  subject: string;
  clientId: string | null;
  redirectUri: string | null;
  challenge: string | null;
  state: string | null;
  serial: number;
}

function issue(
  provider: Provider,
  loginId: string,
  asked: URLSearchParams,
): { code: string; idToken: string } {
  const consent: Consent = {
    provider,
    subject: `${provider}-${loginId}`,
    clientId: asked.get('client_id'),
    redirectUri: asked.get('redirect_uri'),
    challenge: asked.get('code_challenge'),
    state: asked.get('state'),
    serial: Math.random(),
  };
  // The Auth emulator takes plain JSON as an Apple ID token.
  return { code: JSON.stringify(consent), idToken: JSON.stringify({ sub: consent.subject }) };
}

/** Plays a provider's consent page and the redirect after it. A null login refuses. */
export function authorize(authorizeUrl: string, loginId: string | null): string {
  const { origin, pathname, searchParams: asked } = new URL(authorizeUrl);
  const providers = Object.keys(AUTHORIZE_URLS) as Provider[];
  const provider = providers.find((name) => AUTHORIZE_URLS[name] === origin + pathname);
  if (!provider) throw new Error(`No provider signs in at ${origin}${pathname}`);

  const answer = new URLSearchParams({ state: asked.get('state') ?? '' });
  if (loginId === null) {
    answer.set('error', provider === 'apple' ? 'user_cancelled_authorize' : 'access_denied');
  } else {
    const { code, idToken } = issue(provider, loginId, asked);
    answer.set('code', code);
    if (asked.get('response_type')?.includes('id_token')) answer.set('id_token', idToken);
  }
  return `${APP_RETURN_URL}?${answer}`;
}

/** Plays the Sign in with Apple sheet of iOS. */
export function appleCredential(loginId: string): {
  identityToken: string;
  authorizationCode: string;
} {
  const asked = new URLSearchParams({ client_id: CLIENT_IDS.appleNative });
  const { code, idToken } = issue('apple', loginId, asked);
  return { identityToken: idToken, authorizationCode: code };
}
