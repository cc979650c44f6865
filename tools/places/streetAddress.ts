import { HOUSE_NUMBER, houseNumberOf } from '../../functions/src/places/houseNumber';
import type { StreetAddress } from './entry';

const ROAD_AND_NUMBER = new RegExp(
  `([가-힣\\d.·]+(?:로|길|거리)(?: ?\\d+[가-힣]{0,2}길)?) *(?:지하 ?)?${HOUSE_NUMBER.source}`,
);

/** The road and number in `서울특별시 종로구 새문안로 29, 3층 (평동)`. A lot address has none. */
export function parseStreetAddress(address: string): StreetAddress | undefined {
  const match = ROAD_AND_NUMBER.exec(address.normalize('NFKC'));
  if (!match) return undefined;
  return { road: match[1].replaceAll(' ', ''), number: houseNumberOf(match.slice(1)) };
}
