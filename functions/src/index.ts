import { join } from 'node:path';
import { defineSecret } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { urlFeed } from './travel/conditions/feed';
import type { Feed } from './travel/types';

const kakaoSecret = defineSecret('KAKAO_CLIENT_SECRET');
const kakaoAdminKey = defineSecret('KAKAO_ADMIN_KEY');
const naverSecret = defineSecret('NAVER_CLIENT_SECRET');
const appleKey = defineSecret('APPLE_PRIVATE_KEY');

/** From functions/.env, which a deploy puts in the environment. */
function setting(name: string): string {
  return process.env[name] ?? '';
}

function feed(name: string): Feed | undefined {
  return setting(name) ? urlFeed(setting(name), Date.now) : undefined;
}

export const {
  plan,
  places,
  sources,
  friends,
  sharing,
  account,
  authRedirect,
  reportCrash,
  onAppointmentWritten,
  onParticipantUpdated,
  onPlanUpdated,
  onProfileUpdated,
} = createFunctions({
  packsDir: join(__dirname, '../packs'),
  now: Date.now,
  tripUpdates: feed('TRIP_UPDATES_URL'),
  roadSpeeds: feed('ROAD_SPEEDS_URL'),
  signIn: {
    fetch,
    secrets: [kakaoSecret, kakaoAdminKey, naverSecret, appleKey],
    credentials: () => ({
      kakao: {
        clientId: setting('KAKAO_CLIENT_ID'),
        clientSecret: kakaoSecret.value(),
        adminKey: kakaoAdminKey.value(),
      },
      naver: { clientId: setting('NAVER_CLIENT_ID'), clientSecret: naverSecret.value() },
      apple: {
        bundleId: setting('APPLE_BUNDLE_ID'),
        servicesId: setting('APPLE_SERVICES_ID'),
        teamId: setting('APPLE_TEAM_ID'),
        keyId: setting('APPLE_KEY_ID'),
        privateKey: appleKey.value(),
      },
    }),
  },
});
