import { AuthRequest } from 'expo-auth-session';
import * as Crypto from 'expo-crypto';
import { browserLocalPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { type Core, createCore } from '@/services/core';
import type { Platform } from '@/services/platform';
import { connectFirebase } from '../connectFirebase';
import { type EmulatorPorts, FUNCTIONS_PATH } from '../stack';

// Firestore logs an error whenever it is offline, which is no fault here.
setLogLevel('silent');

/** Starts the app on a simulated phone, with the emulators as its server if they are running. */
export function launchApp(platform: Platform, name: string, emulators?: EmulatorPorts): Core {
  if (!emulators) return createCore({ ...platform, signIn: undefined });
  let connected: ReturnType<typeof connectFirebase> | undefined;
  return createCore({
    ...platform,
    functionsUrl: location.origin + FUNCTIONS_PATH,
    firebase: () => (connected ??= connectFirebase(name, emulators, browserLocalPersistence)),
    signIn: platform.signIn && { ...platform.signIn, AuthRequest, crypto: Crypto },
  });
}
