/** The space for chips, in points at normal text size. */
export interface Room {
  width: number;
  rows: number;
}

/** A chip's padding and icon, and the gap after it. */
const AROUND_LABEL = 44;
/** The `+2` that stands for the rest. */
export const REST_WIDTH = 48;

const widthOf = (label: string): number =>
  [...label].reduce((width, letter) => width + (letter > '\u1100' ? 11 : 6.2), AROUND_LABEL);

function rowsFor(widths: number[], room: Room): number {
  let [rows, used] = [0, Infinity];
  for (const width of widths) {
    if (used + width > room.width) [rows, used] = [rows + 1, 0];
    used += width;
  }
  return rows;
}

/** How many chips to show, since a timeline block cannot grow. There is always one. */
export function countThatFit(labels: string[], room: Room): number {
  const widths = labels.map(widthOf);
  for (let count = widths.length; count > 1; count--) {
    const rest = count < widths.length ? [REST_WIDTH] : [];
    if (rowsFor([...widths.slice(0, count), ...rest], room) <= room.rows) return count;
  }
  return 1;
}
