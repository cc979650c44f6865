import { ApiError } from '@/api/client';
import { firebaseIdentity } from '../auth/firebaseIdentity';
import type { Base } from '../base';
import { UNREACHABLE, type Cloud } from './cloud';
import { firestoreDocuments } from './firestore';

function noFirebase(): never {
  throw new ApiError(UNREACHABLE);
}

/** Firebase starts with the first call, which a solo user never makes. */
export function firebaseCloud({ platform, api }: Base): Cloud {
  const firebase = platform.firebase ?? noFirebase;
  return {
    available: !!platform.firebase,
    ...firebaseIdentity(() => firebase().auth, api),
    ...firestoreDocuments(() => firebase().firestore),
  };
}
