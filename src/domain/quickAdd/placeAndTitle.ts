import { isOnline } from '../importing/locations';
import { GAP, guessed, pattern, sure, type Line, type Reading } from './line';
import {
  ACTIVITY,
  CHATTER,
  COMPANION,
  LIKELY_PLACE_ENDING,
  PLACE_ENDING,
  SPOT,
} from './vocabulary';

const LABELLED_PLACE = pattern`(?:장소|위치|\b(?:place|where|location|venue))\s?:\s*([^¦,/(]+)`;
const LABEL = pattern`(?:일시|날짜|시간|일정|제목|내용|\b(?:when|date|time|what))\s?:`;
const ENGLISH_CHATTER = pattern`\b(?:see (?:you|u|ya)|let'?s(?: meet| do| grab| get| have)?|(?:how|what) about|can we(?: meet| do)?|wanna(?: grab| get)?|hey|ok(?:ay)?|please|lol)\b`;
const ENGLISH_SPOT = pattern`\b(?:exit|gate|room|floor)\s\d+\b`;
const PUNCTUATION = /[,!?~()[\]{}<>"“”|^*•]|[.:;](?=\s|$)|(?<=\s|^)[-/·](?=\s)|[ㄱ-ㅎㅏ-ㅣ]+/g;
const PREPOSITION = /^(?:at|in|near|@)$/i;
const CONNECTIVE = /^(?:at|in|near|@|with|w\/|for|to|on|from|about|and|by|is|the)$/i;
const AT_PARTICLE =
  /(?:에서|(?<=역|앞|대)서|(?<=역|학교|센터)(?:으로|로|에)|(?<=앞|공항|병원|공원)(?:으로|에))$/;
const DECORATION = /[^가-힣a-z\d/]+$/i;
const LONGEST_NAME_WORDS = 4;

/** The words from `from` up to `to` name the place. */
interface Span {
  from: number;
  to: number;
  sure: boolean;
}

function mayNamePlace(words: string[], index: number): boolean {
  const word = words[index]?.replace(DECORATION, '');
  if (!word || isOnline(word)) return false;
  if (/^(?:with|w\/|and|meet|call)$/i.test(words[index - 1] ?? '')) return false;
  return ![ACTIVITY, COMPANION, CHATTER, CONNECTIVE].some((kind) => kind.test(word));
}

/** Widens a name's last word to the whole name, and to the exit or floor that follows it. */
function around(words: string[], last: number, isSure: boolean): Span {
  let [from, to] = [last, last + 1];
  // A station's name is one word.
  const isWhole = (): boolean =>
    last - from + 1 === LONGEST_NAME_WORDS || /..역(?:에?서|으로|에)?$/.test(words[from]);
  while (!isWhole() && mayNamePlace(words, from - 1)) from--;
  const isRoad = /(?:로|길)$/.test(words[last]);
  while (to < words.length && (SPOT.test(words[to]) || (isRoad && /^[\d-]+$/.test(words[to]))))
    to++;
  return { from, to, sure: isSure };
}

function afterPreposition(words: string[]): Span | undefined {
  for (let from = 0; from < words.length; from++) {
    if (!PREPOSITION.test(words[from])) continue;
    const first = from + (/^the$/i.test(words[from + 1] ?? '') ? 2 : 1);
    // A capital keeps "Coffee" in "at Blue Bottle Coffee".
    const inName = (index: number): boolean =>
      mayNamePlace(words, index) ||
      (/^[A-Z][a-z]/.test(words[index] ?? '') && !CONNECTIVE.test(words[index]));
    let to = first;
    while (inName(to)) to++;
    if (to > first) return { from, to, sure: true };
  }
  return undefined;
}

function findPlace(words: string[], isKnown: (name: string) => boolean): Span | undefined {
  const marked = words.findIndex((word) => AT_PARTICLE.test(word));
  if (marked >= 0) return around(words, marked, true);
  const introduced = afterPreposition(words);
  if (introduced) return introduced;

  const candidates = words
    .map((_, index) => index)
    .filter((index) => mayNamePlace(words, index) && !SPOT.test(words[index]));
  const endsName = (index: number): boolean =>
    candidates.includes(index) && (PLACE_ENDING.test(words[index]) || /..점$/.test(words[index]));
  let named = candidates.find((index) => PLACE_ENDING.test(words[index]));
  if (named !== undefined) {
    while (endsName(named + 1)) named++;
    if (words[named + 1] === 'of' && mayNamePlace(words, named + 2)) named += 2;
    return around(words, named, true);
  }
  const known = candidates.find((index) => isKnown(words[index]));
  if (known !== undefined) return { from: known, to: known + 1, sure: true };
  const likely = candidates.find((index) => LIKELY_PLACE_ENDING.test(words[index]));
  if (likely !== undefined) return around(words, likely, false);

  // With no other sign, people put the place straight after the time.
  const from = candidates.find((index) => words[index - 1] === GAP) ?? candidates.at(0);
  if (from === undefined || /^[\d:/.-]+$/.test(words[from])) return undefined;
  let to = from + 1;
  while (to - from < LONGEST_NAME_WORDS && mayNamePlace(words, to)) to++;
  return { from, to, sure: false };
}

/** `엄마 집` is neither the user's home nor a place that a search knows. */
function isAnothersHome(words: string[], { to }: Span): boolean {
  const [owner = GAP, last] = [words[to - 2], words[to - 1]];
  const notOwners = [ACTIVITY, CHATTER, /^(?:울|내|저희)$|.(?:랑|하고|과|와)$/];
  return /^집(?:에서)?$/.test(last) && owner !== GAP && !notOwners.some((it) => it.test(owner));
}

function trimConnectives(words: string[]): string[] {
  const carries = words.map((word) => !CONNECTIVE.test(word));
  return words.slice(Math.max(0, carries.indexOf(true)), carries.lastIndexOf(true) + 1);
}

/** Splits what the date and time left behind into a place to search for and a title. */
export function takePlaceAndTitle(
  line: Line,
  isKnown: (name: string) => boolean,
): { placeQuery?: Reading<string>; title?: Reading<string> } {
  line.rest = line.rest.replace(LABEL, GAP);
  const labelled = line.take(LABELLED_PLACE, ([, name]) => name.trim().split(' '));
  const words = [ENGLISH_CHATTER, ENGLISH_SPOT, PUNCTUATION]
    .reduce((text, noise) => text.replace(noise, GAP), line.rest)
    .replace(/¦|(?<=\s|^)@/g, ' $& ')
    .split(' ')
    .filter(Boolean);

  const found = labelled ? undefined : findPlace(words, isKnown);
  const span = found && !isAnothersHome(words, found) ? found : undefined;
  const placeWords = span ? words.splice(span.from, span.to - span.from) : (labelled ?? []);
  const query = trimConnectives(placeWords)
    .map((word) => word.replace(AT_PARTICLE, ''))
    .filter((word) => word && !SPOT.test(word))
    .join(' ');
  const title = trimConnectives(words.filter((word) => word !== GAP && !CHATTER.test(word))).join(
    ' ',
  );

  if (!query) return { title: title ? sure(title) : undefined };
  return {
    placeQuery: { value: query, sure: span?.sure ?? true },
    title: title ? sure(title) : guessed(query),
  };
}
