import type { Heard } from './model';

const KINDS = Object.entries({
  prep: /^Time to get ready/,
  prepAgain: /^Not getting ready yet/,
  leave5: /^(Leave|Starts) in \d min/,
  leave: /^(Leave|Starting) now/,
  leaveAgain: /^Still haven’t left/,
  earlier: /^Leave earlier/,
  onTheWay: /^On the way/,
  night: /^Tomorrow/,
});

const captured = (pattern: RegExp, text: string) => pattern.exec(text)?.slice(1) ?? [];

/** Reads a notification by its words alone, as its user does. */
export function hear({ at, title, body }: { at: number; title: string; body: string }): Heard {
  const kind = KINDS.find(([, pattern]) => pattern.test(title))?.[0] ?? title;
  const name = title.split(' · ')[1];
  if (kind === 'onTheWay') return { at, kind, facts: name };
  const facts =
    kind === 'night'
      ? body.split('\n').map((line) => captured(/^(.+) · .*(\d\d:\d\d)/, line).join(' '))
      : [
          name,
          ...captured(/leave (.+?) (?:at|was) (\d\d:\d\d)/i, body),
          ...captured(/Starts (\d\d:\d\d) at (.+)/, body),
        ];
  return { at, kind, facts: facts.join(', ') };
}

/** Each alert that was missed, doubled or not called for, in order of time. */
export function differences(heard: Heard[], required: Heard[], allowed: Heard[]) {
  const line = ({ at, kind, facts }: Heard) => `${new Date(at).toISOString()} ${kind}: ${facts}`;
  const lines = heard.map(line);
  const [seen, known] = [new Set(lines), new Set([...required, ...allowed].map(line))];
  return [
    ...required.map(line).flatMap((it) => (seen.has(it) ? [] : `${it} was missed`)),
    ...lines.flatMap((it, index) => (lines.indexOf(it) === index ? [] : `${it} was doubled`)),
    ...lines.flatMap((it) => (known.has(it) ? [] : `${it} was not called for`)),
  ];
}
