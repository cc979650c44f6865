const SUB_NUMBERS = 1000;

/** Matches `152` and `12-3`, but not the number in 테헤란로87길, 을지로3가, 구로3동 or 3번 출구. */
export const HOUSE_NUMBER =
  /(?<!\d)([1-9]\d{0,4})(?:\s?[-‐–−]\s?(\d{1,3}))?(?!\d|[가-힣]{0,2}길|[가동층호차]|단지|번? ?출|[a-z]*-?gil|-?ga\b)/;

/** A match of `HOUSE_NUMBER` as one number, which sorts in the order along the road. */
export const houseNumberOf = ([, main, sub]: string[]): number =>
  Number(main) * SUB_NUMBERS + Number(sub ?? 0);

export const mainNumber = (house: number): number => Math.floor(house / SUB_NUMBERS);

export function houseNumberText(house: number): string {
  const sub = house % SUB_NUMBERS;
  return sub === 0 ? `${mainNumber(house)}` : `${mainNumber(house)}-${sub}`;
}
