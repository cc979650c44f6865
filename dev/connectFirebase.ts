import { initializeApp } from 'firebase/app';
import { type Auth, connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, type Firestore, getFirestore } from 'firebase/firestore';
import { type EmulatorPorts, HOST, PROJECT_ID } from './stack';

/** A Firebase app of its own, on the emulators. Auth keeps its user under the app's name. */
export function connectFirebase(
  name: string,
  ports: EmulatorPorts,
  persistence?: Persistence,
): { auth: Auth; firestore: Firestore } {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, name);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${HOST}:${ports.auth}`, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, HOST, ports.firestore);
  return { auth, firestore };
}
