import { createHash, randomUUID } from 'node:crypto';
import { AUTHORIZE_URLS, REDIRECT_FUNCTION } from '@/api/schemas/account';
import { authorize, CLIENT_IDS } from '../../../dev/providers/logins';

/** What the app sends after a provider's consent page. */
export function consent(provider, login, clientId = CLIENT_IDS[provider]) {
  const [codeVerifier, state] = [randomUUID(), randomUUID()];
  const redirectUri = `https://functions.invalid/${REDIRECT_FUNCTION}`;
  const asked = new URLSearchParams({
    client_id: clientId,
    redirect_uri: redirectUri,
    state,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });
  const answer = new URL(authorize(`${AUTHORIZE_URLS[provider]}?${asked}`, login));
  return { provider, code: answer.searchParams.get('code'), codeVerifier, state, redirectUri };
}
