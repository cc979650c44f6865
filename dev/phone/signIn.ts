import type { WebBrowserResultType } from 'expo-web-browser';
import type { SignInPlatform } from '@/services/auth/platform';
import { authorize } from '../providers/logins';
import type { SimulatedPhone } from './phone';

/** The in-app browser, on a stand-in provider's page. Offline, the user can only close it. */
export function webBrowserCalls(phone: SimulatedPhone): SignInPlatform['webBrowser'] {
  return {
    async openAuthSessionAsync(url) {
      const login = phone.state.airplane ? undefined : await phone.user.signsIn(new URL(url).host);
      if (login === undefined) return { type: 'cancel' as WebBrowserResultType };
      return { type: 'success', url: authorize(url, login) };
    },
  };
}
