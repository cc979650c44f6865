import type { Place } from './place';
import type { Mode } from './travel';

export const MAP_APPS = ['naver', 'kakao'] as const;
export type MapApp = (typeof MAP_APPS)[number];

/** Naver Map refuses a link that does not name the app it came from. */
export const APP_ID = 'kr.seulseul.app';
const NAVER_MODES: Record<Mode, string> = { car: 'car', transit: 'public', walk: 'walk' };
const KAKAO_MODES: Record<Mode, string> = { car: 'CAR', transit: 'PUBLICTRANSIT', walk: 'FOOT' };

/** Directions from wherever the phone is, and a web page for when the app is not installed. */
export function directionLinks(
  app: MapApp,
  { name, lat, lng }: Place,
  mode: Mode,
): { app: string; web: string } {
  return {
    app:
      app === 'naver'
        ? `nmap://route/${NAVER_MODES[mode]}?dlat=${lat}&dlng=${lng}&dname=${encodeURIComponent(name)}&appname=${APP_ID}`
        : `kakaomap://route?ep=${lat},${lng}&by=${KAKAO_MODES[mode]}`,
    web: `https://map.kakao.com/link/to/${encodeURIComponent(name.replace(/[,/]/g, ' '))},${lat},${lng}`,
  };
}
