import { z } from 'zod';

export const PROVIDERS = ['kakao', 'naver', 'apple'] as const;
export type Provider = (typeof PROVIDERS)[number];

/** Each is OpenID Connect's authorization endpoint. */
export const AUTHORIZE_URLS: Record<Provider, string> = {
  kakao: 'https://kauth.kakao.com/oauth/authorize',
  naver: 'https://nid.naver.com/oauth2/authorize',
  apple: 'https://appleid.apple.com/auth/authorize',
};

/** Providers redirect only to HTTPS, so this function passes their answer on to `APP_RETURN_URL`. */
export const REDIRECT_FUNCTION = 'authRedirect';
export const APP_RETURN_URL = 'seulseul://auth';

const tokenSchema = z.string().min(1).max(2048);
const redirectUriSchema = z.url().max(512);

export const accountRequestSchema = z.discriminatedUnion('action', [
  /** An anonymous caller keeps their uid, unless this identity already has an account. */
  z.object({
    action: z.literal('signIn'),
    provider: z.enum(['kakao', 'naver']),
    code: tokenSchema,
    codeVerifier: tokenSchema,
    state: tokenSchema,
    redirectUri: redirectUriSchema,
  }),
  /** After signing in with Apple, so that the grant can be revoked later. Only the web flow redirects. */
  z.object({
    action: z.literal('linkApple'),
    code: tokenSchema,
    redirectUri: redirectUriSchema.optional(),
  }),
  /** For an anonymous user about to change account. The ticket proves later who they were. */
  z.object({ action: z.literal('prepareMerge') }),
  z.object({ action: z.literal('merge'), ticket: tokenSchema }),
  z.object({ action: z.literal('delete') }),
]);
export type AccountRequest = z.infer<typeof accountRequestSchema>;

/** The token's `provider` claim names Kakao or Naver. */
export const signInResponseSchema = z.object({ customToken: z.string(), uid: z.string() });
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const prepareMergeResponseSchema = z.object({ ticket: z.string() });
export type PrepareMergeResponse = z.infer<typeof prepareMergeResponseSchema>;

/** `needsApple`: nothing was erased. Prompt for Apple, send `linkApple`, then delete again. */
export const deleteResponseSchema = z.object({ outcome: z.enum(['deleted', 'needsApple']) });
export type DeleteResponse = z.infer<typeof deleteResponseSchema>;
