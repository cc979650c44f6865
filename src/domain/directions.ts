import type { Place } from './place';
import type { Mode } from './travel';

export const MAP_APPS = ['naver', 'kakao'] as const;
export type MapApp = (typeof MAP_APPS)[number];

/** Naver Map refuses a link that does not name the app it came from. */
export const APP_ID = 'kr.seulseul.app';
const NAVER_MODES: Record<Mode, string> = { car: 'car', transit: 'public', walk: 'walk' };
const KAKAO_MODES: Record<Mode, string> = { car: 'CAR', transit: 'PUBLICTRANSIT', walk: 'FOOT' };

/** Naver documents no web directions, and asks apps to offer its own app instead. */
const NAVER_STORE_PAGES = {
  ios: 'https://apps.apple.com/app/id311867728',
  android: 'https://play.google.com/store/apps/details?id=com.nhn.android.nmap',
};

/** Directions from wherever the phone is. */
export function directionLinks(
  app: MapApp,
  { name, lat, lng }: Place,
  mode: Mode,
  os: keyof typeof NAVER_STORE_PAGES,
): { app: string; withoutApp: string } {
  if (app === 'naver') {
    return {
      app: `nmap://route/${NAVER_MODES[mode]}?dlat=${lat}&dlng=${lng}&dname=${encodeURIComponent(name)}&appname=${APP_ID}`,
      withoutApp: NAVER_STORE_PAGES[os],
    };
  }
  return {
    app: `kakaomap://route?ep=${lat},${lng}&by=${KAKAO_MODES[mode]}`,
    withoutApp: `https://map.kakao.com/link/to/${encodeURIComponent(name.replace(/[,/]/g, ' '))},${lat},${lng}`,
  };
}
