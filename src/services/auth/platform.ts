import type * as Apple from 'expo-apple-authentication';
import type { AuthRequest, AuthRequestConfig } from 'expo-auth-session';
import type * as Crypto from 'expo-crypto';
import type * as WebBrowser from 'expo-web-browser';
import type { Provider } from '@/api/schemas/account';
import type { PushGateway } from '@/api/schemas/push';

export interface SignInPrompts {
  AuthRequest: new (
    config: AuthRequestConfig,
  ) => Pick<AuthRequest, 'state' | 'codeVerifier' | 'makeAuthUrlAsync' | 'parseReturnUrl'>;
  webBrowser: Pick<typeof WebBrowser, 'openAuthSessionAsync'>;
  crypto: Pick<typeof Crypto, 'CryptoDigestAlgorithm' | 'digestStringAsync'>;
  /** iOS only. Without it, Apple signs in through the browser. */
  appleSheet?: Pick<typeof Apple, 'signInAsync'>;
  /** A provider with no id is not offered, apart from Apple with its sheet. */
  clientIds: Partial<Record<Provider, string>>;
}

export interface SignInPlatform {
  /** Without it, the app offers no sign-in. */
  signIn?: SignInPrompts;
  push?: Pick<PushGateway, 'register' | 'onAction'>;
}
