// A result's score is its match, plus its prominence, less its distance and any guesswork.

export const MAX_RESULTS = 10;

export const WHOLE_NAME = 95;
const NAME_START = 68;
const WORD_START = 56;
const MID_WORD = 44;
/** Added in proportion to how much of the name was typed. */
const COVERAGE = 16;

/** What each liberty taken with the query costs. */
export const PENALTY = {
  unfinished: 16,
  otherLayout: 12,
  /** Some words are taken to say where the place is. */
  split: 8,
  /** At most, for a place that barely fits those words. */
  looseFit: 36,
  /** A road of the right name, outside a district that the address names. */
  otherDistrict: 60,
};

/** Lifts a place over the station that has its name on the signs. */
export const SIGNED_AT_STATION = 25;

export function matchScore(offset: number, startsWord: boolean, share: number): number {
  if (share === 1) return WHOLE_NAME;
  return (offset === 0 ? NAME_START : startsWord ? WORD_START : MID_WORD) + COVERAGE * share;
}

/** 4 at a kilometre, 13 across town, 31 from Seoul to Busan. */
export const distancePenalty = (meters: number): number => 5.5 * Math.log(1 + meters / 1000);

/** Keeps the best results offered to it, each once. */
export class Shortlist<Item> {
  private readonly entries: { item: Item; score: number }[] = [];
  /** What a newcomer has to beat. */
  threshold = -Infinity;

  offer(item: Item, score: number): void {
    if (score <= this.threshold) return;
    const { entries } = this;
    const held = entries.findIndex((entry) => entry.item === item);
    if (held >= 0 && entries[held].score >= score) return;
    entries.splice(held >= 0 ? held : MAX_RESULTS - 1, 1);
    const worse = entries.findIndex((entry) => entry.score < score);
    entries.splice(worse >= 0 ? worse : entries.length, 0, { item, score });
    if (entries.length === MAX_RESULTS) this.threshold = entries[MAX_RESULTS - 1].score;
  }

  get isEmpty(): boolean {
    return this.entries.length === 0;
  }

  /** Best first. */
  get items(): Item[] {
    return this.entries.map(({ item }) => item);
  }
}
