import { FirebaseError } from 'firebase/app';
import {
  linkWithCredential,
  OAuthProvider,
  signInAnonymously,
  signInWithCredential,
  signInWithCustomToken,
  type Auth,
} from 'firebase/auth';
import { z } from 'zod';
import { ApiError, type Api } from '@/api/client';
import { MINUTE } from '@/domain/time';
import { failedWith, REFUSED, SIGNED_OUT, UNREACHABLE, type Identity } from '../sync/cloud';

const STATUS_BY_CODE: Record<string, string> = {
  'auth/network-request-failed': UNREACHABLE,
  'auth/too-many-requests': 'RESOURCE_EXHAUSTED',
  'auth/user-token-expired': SIGNED_OUT,
  'auth/invalid-refresh-token': SIGNED_OUT,
};

/** Every function answers with an object, where a Wi-Fi login page's 200 has none. */
const ACKNOWLEDGEMENT: z.ZodType = z.object({});

/** Long enough for a cold start. Merging or deleting an account goes through all of its history. */
const timeoutOf = (name: string): number => (name === 'account' ? MINUTE : MINUTE / 3);

export function firebaseIdentity(getAuth: () => Auth, api: Api): Identity {
  async function withAuth<T>(task: (auth: Auth) => Promise<T> | T): Promise<T> {
    try {
      await getAuth().authStateReady();
      return await task(getAuth());
    } catch (error) {
      if (!(error instanceof FirebaseError)) throw error;
      throw new ApiError(STATUS_BY_CODE[error.code] ?? REFUSED);
    }
  }

  return {
    user: () => withAuth((auth) => auth.currentUser),
    signOut: () => withAuth((auth) => auth.signOut()),
    async signInAnonymously() {
      await withAuth(signInAnonymously);
    },
    async signInWithToken(customToken) {
      await withAuth((auth) => signInWithCustomToken(auth, customToken));
    },
    signInWithApple: (proof, beforeSwitch) =>
      withAuth(async (auth) => {
        let credential = new OAuthProvider('apple.com').credential(proof);
        if (auth.currentUser?.isAnonymous) {
          try {
            await linkWithCredential(auth.currentUser, credential);
            return;
          } catch (error) {
            const isTaken =
              error instanceof FirebaseError && error.code === 'auth/credential-already-in-use';
            if (!isTaken) throw error;
            // Apple's token works once, so the error carries a fresh one.
            credential = OAuthProvider.credentialFromError(error) ?? credential;
            await beforeSwitch();
          }
        }
        await signInWithCredential(auth, credential);
      }),
    call<T>(name: string, request: object, answer = ACKNOWLEDGEMENT as z.ZodType<T>) {
      const attempt = (renewToken: boolean): Promise<T> =>
        withAuth(async ({ currentUser }) => {
          const idToken = await currentUser?.getIdToken(renewToken);
          return api.call(name, request, answer, { idToken, timeout: timeoutOf(name) });
        });
      // A phone whose clock was set back takes an expired token for a good one.
      return attempt(false).catch((error: unknown) => {
        if (failedWith(error, 'UNAUTHENTICATED')) return attempt(true);
        throw error;
      });
    },
  };
}
