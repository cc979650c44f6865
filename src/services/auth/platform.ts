import type * as WebBrowser from 'expo-web-browser';

export interface SignInPlatform {
  webBrowser: Pick<typeof WebBrowser, 'openAuthSessionAsync'>;
}
