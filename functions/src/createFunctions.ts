import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import {
  HttpsError,
  onRequest,
  type CallableOptions,
  type HttpsFunction,
} from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '@/api/schemas/http';
import type { PushGateway } from '@/api/schemas/push';
import { handleAccount } from './account/account';
import type { ProviderAccess } from './account/providers';
import { appReturnUrl } from './account/redirect';
import { logCrashReports } from './crashReports';
import { callable, type Callable } from './http/callable';
import { handleAppointmentWritten, handlePlanUpdated } from './social/appointmentWritten';
import { handleFriends } from './social/friends';
import { releaseGuest } from './social/members';
import { createNotifier } from './social/notices';
import { spreadName } from './social/rename';
import { handleSharing } from './social/sharing';
import { createTravelHandlers, RequestError, type TravelSettings } from './travel/handlers';

type Dependencies = TravelSettings & {
  signIn: ProviderAccess & Pick<CallableOptions, 'secrets'>;
  push?: PushGateway;
};

type Functions = Record<
  'plan' | 'places' | 'sources' | 'friends' | 'sharing' | 'account' | 'reportCrash',
  Callable
> &
  Record<
    'onAppointmentWritten' | 'onParticipantUpdated' | 'onPlanUpdated' | 'onProfileUpdated',
    unknown
  > & {
    authRedirect: HttpsFunction;
  };

const KILOBYTE = 1024;
const TRAVEL = {
  memory: '1GiB',
  timeoutSeconds: 15,
  maxInstances: 20,
  maxBytes: 2 * KILOBYTE,
  callsPerMinute: 600,
} as const;
const SOCIAL = { maxInstances: 10, maxBytes: 8 * KILOBYTE, callsPerMinute: 120 };
/** Every trigger can be repeated safely, so a failed one is tried again. */
const TRIGGER = { region: FUNCTIONS_REGION, maxInstances: 10, retry: true };

function travelCallable(answer: (data: unknown) => object): Callable {
  return callable(TRAVEL, async (data) => {
    try {
      return await answer(data);
    } catch (error) {
      throw error instanceof RequestError
        ? new HttpsError('invalid-argument', error.message)
        : error;
    }
  });
}

/** Every function of the server. An entry point hands in what lies outside, and exports the result. */
export function createFunctions({ signIn, push, ...travelData }: Dependencies): Functions {
  const travel = createTravelHandlers(travelData);
  const notifying = createNotifier(push);

  return {
    plan: travelCallable((data) => travel.plan(data)),
    places: travelCallable((data) => travel.places(data)),
    sources: travelCallable(() => travel.sources()),

    friends: callable(SOCIAL, (data, caller) => handleFriends(data, caller, notifying)),
    sharing: callable(SOCIAL, (data, caller) => handleSharing(data, caller, notifying)),
    account: callable(
      {
        ...SOCIAL,
        callsPerMinute: 30,
        memory: '512MiB',
        timeoutSeconds: 540,
        secrets: signIn.secrets ?? [],
      },
      (data, caller) => handleAccount(data, caller, signIn),
    ),
    // Apple posts its answer as a form. Kakao and Naver put theirs in the query.
    authRedirect: onRequest({ region: FUNCTIONS_REGION, maxInstances: 3 }, (request, response) => {
      const answer: unknown = request.method === 'POST' ? request.body : request.query;
      response.set('cache-control', 'no-store').redirect(303, appReturnUrl(answer));
    }),
    reportCrash: callable(
      { maxInstances: 2, maxBytes: 128 * KILOBYTE, callsPerMinute: 10 },
      logCrashReports,
    ),

    onAppointmentWritten: onDocumentWritten(
      { ...TRIGGER, document: 'appointments/{id}' },
      ({ data }) => data && handleAppointmentWritten(data, notifying),
    ),
    onParticipantUpdated: onDocumentUpdated(
      { ...TRIGGER, document: 'appointments/{id}/participants/{uid}' },
      async ({ data, params }) => {
        const [before, after] = [data?.before.get('invite'), data?.after.get('invite')];
        if (after === 'declined' && before !== after) await releaseGuest(params.id, params.uid);
      },
    ),
    onPlanUpdated: onDocumentUpdated(
      { ...TRIGGER, document: 'profiles/{uid}/plans/{id}' },
      ({ data, params }) => data && handlePlanUpdated(data, params.uid),
    ),
    onProfileUpdated: onDocumentUpdated(
      { ...TRIGGER, document: 'profiles/{uid}' },
      async ({ data, params }) => {
        if (data?.before.get('displayName') !== data?.after.get('displayName'))
          await spreadName(params.uid);
      },
    ),
  };
}
