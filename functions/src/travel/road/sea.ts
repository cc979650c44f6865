import { metersBetween, type Point } from '@/domain/geo';

type Box = [south: number, north: number, west: number, east: number];

/** The larger islands with no bridge to the mainland. Islands bridged to each other share a box. */
const ISLANDS: Record<string, Box> = {
  우도: [33.485, 33.53, 126.94, 126.98],
  가파도: [33.16, 33.18, 126.26, 126.285],
  마라도: [33.105, 33.13, 126.255, 126.28],
  제주도: [33.19, 33.58, 126.14, 126.95],
  추자도: [33.92, 33.99, 126.27, 126.36],
  울릉도: [37.44, 37.56, 130.78, 130.95],
  독도: [37.23, 37.25, 131.85, 131.88],
  백령도: [37.9, 38, 124.6, 124.77],
  대청도: [37.75, 37.86, 124.66, 124.78],
  연평도: [37.59, 37.7, 125.66, 125.74],
  볼음도: [37.62, 37.69, 126.15, 126.27],
  장봉도: [37.515, 37.56, 126.3, 126.39],
  덕적도: [37.19, 37.28, 126.07, 126.19],
  자월도: [37.235, 37.275, 126.27, 126.35],
  이작도: [37.15, 37.195, 126.21, 126.33],
  삽시도: [36.31, 36.36, 126.33, 126.375],
  외연도: [36.2, 36.25, 126.04, 126.11],
  어청도: [36.1, 36.14, 125.96, 126],
  위도: [35.55, 35.64, 126.23, 126.33],
  비금도: [34.65, 34.81, 125.87, 126.015],
  하의도: [34.53, 34.64, 125.99, 126.12],
  흑산도: [34.61, 34.72, 125.37, 125.48],
  홍도: [34.66, 34.73, 125.17, 125.23],
  가거도: [34.03, 34.11, 125.08, 125.15],
  조도: [34.26, 34.35, 125.97, 126.1],
  보길도: [34.11, 34.24, 126.49, 126.625],
  소안도: [34.11, 34.2, 126.626, 126.69],
  청산도: [34.14, 34.225, 126.84, 126.93],
  금일도: [34.29, 34.375, 126.96, 127.1],
  거문도: [34, 34.07, 127.27, 127.34],
  금오도: [34.47, 34.565, 127.69, 127.82],
  욕지도: [34.6, 34.66, 128.21, 128.31],
  사량도: [34.8, 34.865, 128.17, 128.27],
  한산도: [34.745, 34.805, 128.465, 128.515],
  매물도: [34.615, 34.655, 128.535, 128.59],
};

/** Together these hold South Korea, and neither Tsushima nor any city of the North. */
const MAINLAND: Box[] = [
  [33.9, 34.75, 125.8, 128.9],
  [34.75, 37.7, 125.9, 129.7],
  [37.7, 37.84, 126.2, 129.2],
  [37.84, 38.05, 126.67, 129],
  [38.05, 38.33, 126.9, 128.8],
  [38.33, 38.62, 128.2, 128.6],
];

/** Nothing is known of coasts abroad, so only a local trip there is taken to be over land. */
const LOCAL_TRIP_METERS = 100_000;

function landOf({ lat, lng }: Point): string {
  const holds = ([south, north, west, east]: Box): boolean =>
    lat >= south && lat <= north && lng >= west && lng <= east;
  const island = Object.keys(ISLANDS).find((name) => holds(ISLANDS[name]));
  return island ?? (MAINLAND.some(holds) ? 'mainland' : 'abroad');
}

export function seaLiesBetween(a: Point, b: Point): boolean {
  const land = landOf(a);
  return land !== landOf(b) || (land === 'abroad' && metersBetween(a, b) > LOCAL_TRIP_METERS);
}
