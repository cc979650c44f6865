import { HOST, PROJECT_ID } from '../../dev/stack';
import { stack } from './stack';

// firebase-admin and the rules testing library find the emulators through these.
const { auth, firestore } = stack().emulators;
Object.assign(process.env, {
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${firestore}`,
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
});
