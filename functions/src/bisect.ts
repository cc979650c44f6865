/** The first position from `from` at which `isPast` holds, or `to`. It must hold from there on. */
export function bisect(from: number, to: number, isPast: (position: number) => boolean): number {
  while (from < to) {
    const middle = (from + to) >>> 1;
    if (isPast(middle)) to = middle;
    else from = middle + 1;
  }
  return from;
}
