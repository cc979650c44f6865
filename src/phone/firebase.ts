import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { FUNCTIONS_REGION } from '@/api/schemas/http';
import type { Platform } from '@/services/platform';

// The React Native build exports it, but the package's default typings leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
const appId = process.env.EXPO_PUBLIC_FIREBASE_APP_ID;

type Firebase = ReturnType<NonNullable<Platform['firebase']>>;
let started: Firebase | undefined;

function start(): Firebase {
  const app = initializeApp({ projectId, apiKey, appId });
  // Without persistence, an anonymous user would lose their friends at every restart.
  const auth = initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });
  return { auth, firestore: getFirestore(app) };
}

/** Empty in a build without Firebase settings, which then runs solo and offline. */
export const firebasePlatform: Pick<Platform, 'firebase' | 'functionsUrl'> =
  projectId && apiKey
    ? {
        functionsUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
        firebase: () => (started ??= start()),
      }
    : {};
