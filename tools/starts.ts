/** Where each of these lists begins when they are laid end to end, and where the last one ends. */
export function startsOf(lists: readonly { length: number }[]): Uint32Array {
  const starts = new Uint32Array(lists.length + 1);
  lists.forEach(({ length }, index) => (starts[index + 1] = starts[index] + length));
  return starts;
}
