const SPACES_AND_CONTROLS = /(?:\s|[^ -\uFFFF])+/g;

/** One trimmed line of at most `length` characters, never cut inside an emoji. */
export function clipText(text: string, length: number): string {
  const line = text.normalize('NFC').replace(SPACES_AND_CONTROLS, ' ').trim();
  if (line.length <= length) return line;
  return `${line.slice(0, length - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
