import { createHash, generateKeyPairSync, type KeyPairKeyObjectResult } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import type { Provider } from '@/api/schemas/account';
import type { Credentials, ProviderAccess } from '../../functions/src/account/providers';
import { CLIENT_IDS, type Consent } from './logins';

// Kakao's, Naver's and Apple's servers, as their documentation describes them, behind `fetch`.

const ISSUERS: Record<Provider, string> = {
  kakao: 'https://kauth.kakao.com',
  naver: 'https://nid.naver.com',
  apple: 'https://appleid.apple.com',
};

const appleTeamKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const credentials: Credentials = {
  kakao: { clientId: CLIENT_IDS.kakao, clientSecret: 'stand-in-kakao', adminKey: 'stand-in-admin' },
  naver: { clientId: CLIENT_IDS.naver, clientSecret: 'stand-in-naver' },
  apple: {
    bundleId: CLIENT_IDS.appleNative,
    servicesId: CLIENT_IDS.apple,
    teamId: 'STANDINTEAM',
    keyId: 'STANDINKEY',
    privateKey: appleTeamKey.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  },
};

let madeKey: KeyPairKeyObjectResult | undefined;
/** Made on first use, because it would slow every function's start. */
const signingKey = (): KeyPairKeyObjectResult =>
  (madeKey ??= generateKeyPairSync('rsa', { modulusLength: 2048 }));

const spentCodes = new Set<string>();

async function knowsClient(provider: Provider, form: URLSearchParams): Promise<boolean> {
  const [id, secret] = [form.get('client_id') ?? '', form.get('client_secret') ?? ''];
  if (provider !== 'apple') {
    return id === credentials[provider].clientId && secret === credentials[provider].clientSecret;
  }
  const claims = { issuer: credentials.apple.teamId, subject: id, audience: ISSUERS.apple };
  return jwtVerify(secret, appleTeamKey.publicKey, claims).then(Boolean, () => false);
}

function redeem(provider: Provider, form: URLSearchParams): Consent | undefined {
  const code = form.get('code') ?? '';
  if (!code.startsWith('{') || spentCodes.has(code)) return undefined;
  spentCodes.add(code);
  const consent = JSON.parse(code) as Consent;
  const proof = createHash('sha256')
    .update(form.get('code_verifier') ?? '')
    .digest('base64url');
  const matches =
    consent.provider === provider &&
    consent.redirectUri === form.get('redirect_uri') &&
    (consent.challenge === null || consent.challenge === proof) &&
    (provider !== 'naver' || consent.state === form.get('state'));
  return matches ? consent : undefined;
}

async function token(provider: Provider, form: URLSearchParams): Promise<Response> {
  // Naver lists `error` among the fields of its ordinary answer.
  const status = provider === 'naver' ? 200 : 400;
  if (!(await knowsClient(provider, form)))
    return Response.json({ error: 'invalid_client' }, { status });
  const consent = redeem(provider, form);
  if (!consent) return Response.json({ error: 'invalid_grant' }, { status });

  // Laxer than a real provider: another app's code yields that app's token, for us to refuse.
  const claims = { iss: ISSUERS[provider], sub: consent.subject, aud: consent.clientId ?? '' };
  const idToken = await new SignJWT(claims)
    .setProtectedHeader({ alg: 'RS256' })
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(signingKey().privateKey);
  return Response.json({
    token_type: 'bearer',
    access_token: `access-${consent.subject}`,
    refresh_token: `refresh-${consent.subject}`,
    expires_in: 3600,
    id_token: idToken,
  });
}

async function revoke(provider: Provider, form: URLSearchParams): Promise<Response> {
  if (!(await knowsClient(provider, form)))
    return Response.json({ error: 'invalid_client' }, { status: 400 });
  return form.get('token')
    ? new Response()
    : Response.json({ error: 'invalid_request' }, { status: 400 });
}

function unlinkKakao(form: URLSearchParams, headers: Headers): Response {
  if (headers.get('authorization') !== `KakaoAK ${credentials.kakao.adminKey}`) {
    return Response.json({ code: -401 }, { status: 401 });
  }
  return form.get('target_id_type') === 'user_id' && form.has('target_id')
    ? Response.json({ id: form.get('target_id') })
    : Response.json({ code: -2 }, { status: 400 });
}

async function answer(url: string, init: RequestInit): Promise<Response> {
  const form = new URLSearchParams(String(init.body ?? ''));
  switch (`${init.method ?? 'GET'} ${url}`) {
    case 'GET https://kauth.kakao.com/.well-known/jwks.json':
    case 'GET https://nid.naver.com/oauth2/jwks':
    case 'GET https://appleid.apple.com/auth/keys':
      return Response.json({ keys: [signingKey().publicKey.export({ format: 'jwk' })] });
    case 'POST https://kauth.kakao.com/oauth/token':
      return token('kakao', form);
    case 'POST https://nid.naver.com/oauth2/token':
      return token('naver', form);
    case 'POST https://appleid.apple.com/auth/token':
      return token('apple', form);
    case 'POST https://kapi.kakao.com/v1/user/unlink':
      return unlinkKakao(form, new Headers(init.headers));
    case 'POST https://nid.naver.com/oauth2/revoke':
      return revoke('naver', form);
    case 'POST https://appleid.apple.com/auth/revoke':
      return revoke('apple', form);
    default:
      return new Response(null, { status: 404 });
  }
}

export const standInSignIn: ProviderAccess = { credentials: () => credentials, fetch: answer };
