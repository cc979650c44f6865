import { HttpsError } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import {
  createRemoteJWKSet,
  customFetch,
  errors,
  importPKCS8,
  jwksCache,
  jwtVerify,
  SignJWT,
  type JWKSCacheInput,
} from 'jose';
import { z } from 'zod';
import type { Provider } from '@/api/schemas/account';

/** What each provider's console issued to this app. */
export interface Credentials {
  kakao: { clientId: string; clientSecret: string; adminKey: string };
  naver: { clientId: string; clientSecret: string };
  apple: {
    bundleId: string;
    servicesId: string;
    teamId: string;
    keyId: string;
    privateKey: string;
  };
}

export interface ProviderAccess {
  /** A function, because secrets can be read only while a request runs. */
  credentials(): Credentials;
  fetch(url: string, init: RequestInit): Promise<Response>;
}

/** A person's consent to this app, with what it takes to withdraw it. */
export interface Grant {
  provider: Provider;
  subject: string;
  clientId: string;
  refreshToken: string | null;
}

interface Authorization {
  code: string;
  redirectUri?: string;
  codeVerifier?: string;
  state?: string;
}

const ENDPOINTS = {
  kakao: {
    issuer: 'https://kauth.kakao.com',
    token: 'https://kauth.kakao.com/oauth/token',
    keys: 'https://kauth.kakao.com/.well-known/jwks.json',
    revoke: 'https://kapi.kakao.com/v1/user/unlink',
  },
  naver: {
    issuer: 'https://nid.naver.com',
    token: 'https://nid.naver.com/oauth2/token',
    keys: 'https://nid.naver.com/oauth2/jwks',
    revoke: 'https://nid.naver.com/oauth2/revoke',
  },
  apple: {
    issuer: 'https://appleid.apple.com',
    token: 'https://appleid.apple.com/auth/token',
    keys: 'https://appleid.apple.com/auth/keys',
    revoke: 'https://appleid.apple.com/auth/revoke',
  },
};

const PROVIDER_TIMEOUT = 5000;
/** Kakao's codes for a user who has unlinked the app already, or whose account is gone. */
const KAKAO_NOT_LINKED = [-101, -103];

/** Providers block apps that fetch their signing keys too often. */
const knownKeys: Record<Provider, JWKSCacheInput> = { kakao: {}, naver: {}, apple: {} };

const replySchema = z
  .object({
    id_token: z.string(),
    refresh_token: z.string(),
    error: z.string(),
    code: z.number(),
  })
  .partial()
  .catch({});
type Reply = z.infer<typeof replySchema> & { ok: boolean };

const unavailable = (): HttpsError =>
  new HttpsError('unavailable', 'The sign-in provider is not answering. Try again.');

async function send(
  access: ProviderAccess,
  url: string,
  form?: Record<string, string | null | undefined>,
  headers?: Record<string, string>,
): Promise<Reply> {
  const fields = Object.entries(form ?? {}).filter(
    (field): field is [string, string] => !!field[1],
  );
  const post = form && { method: 'POST', body: new URLSearchParams(fields), headers };
  const response = await access
    .fetch(url, { ...post, redirect: 'error', signal: AbortSignal.timeout(PROVIDER_TIMEOUT) })
    .catch(() => undefined);
  if (!response || response.status >= 500 || response.status === 429) throw unavailable();
  return { ...replySchema.parse(await response.json().catch(() => ({}))), ok: response.ok };
}

/** Apple's is a short-lived token signed with the team's key. */
async function clientSecret(
  credentials: Credentials,
  provider: Provider,
  clientId: string,
): Promise<string> {
  if (provider !== 'apple') return credentials[provider].clientSecret;
  const { teamId, keyId, privateKey } = credentials.apple;
  return new SignJWT({ iss: teamId, sub: clientId, aud: ENDPOINTS.apple.issuer })
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey, 'ES256'));
}

function refused(provider: Provider, reason: string | undefined): HttpsError {
  warn('A sign-in was refused', { provider, reason });
  return new HttpsError('permission-denied', 'The provider did not confirm this sign-in.');
}

/** Trades a code for the provider's signed word on who this is, and that it was given to this app. */
export async function exchangeCode(
  access: ProviderAccess,
  provider: Provider,
  { code, redirectUri, codeVerifier, state }: Authorization,
): Promise<Grant> {
  const credentials = access.credentials();
  const clientId =
    provider === 'apple'
      ? credentials.apple[redirectUri ? 'servicesId' : 'bundleId']
      : credentials[provider].clientId;
  const { issuer, token, keys } = ENDPOINTS[provider];

  const reply = await send(access, token, {
    grant_type: 'authorization_code',
    client_id: clientId,
    client_secret: await clientSecret(credentials, provider, clientId),
    code,
    redirect_uri: redirectUri,
    code_verifier: codeVerifier,
    state: provider === 'naver' ? state : undefined,
  });
  if (!reply.id_token) throw refused(provider, reply.error);

  const keySet = createRemoteJWKSet(new URL(keys), {
    [customFetch]: access.fetch,
    [jwksCache]: knownKeys[provider],
  });
  const { payload } = await jwtVerify<{ sub: string }>(reply.id_token, keySet, {
    issuer,
    audience: clientId,
    algorithms: ['RS256'],
    requiredClaims: ['sub', 'exp'],
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? refused(provider, error.message) : unavailable();
  });
  // Kakao unlinks by the admin key, so its user's token is not kept.
  const refreshToken = provider === 'kakao' ? null : (reply.refresh_token ?? null);
  return { provider, subject: payload.sub, clientId, refreshToken };
}

/** Succeeds also when the grant is gone already. */
export async function revokeGrant(access: ProviderAccess, grant: Grant): Promise<void> {
  const { provider, subject, clientId, refreshToken } = grant;
  const credentials = access.credentials();
  const url = ENDPOINTS[provider].revoke;
  if (provider !== 'kakao' && !refreshToken) return;

  const { ok, error, code } =
    provider === 'kakao'
      ? await send(
          access,
          url,
          { target_id_type: 'user_id', target_id: subject },
          { authorization: `KakaoAK ${credentials.kakao.adminKey}` },
        )
      : await send(access, url, {
          client_id: clientId,
          client_secret: await clientSecret(credentials, provider, clientId),
          token: refreshToken,
          token_type_hint: 'refresh_token',
        });
  if ((ok && !error) || error === 'invalid_grant' || KAKAO_NOT_LINKED.includes(code ?? 0)) return;
  warn('A provider refused to unlink', { provider, reason: error ?? code });
  throw unavailable();
}
