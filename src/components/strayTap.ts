export interface Touch {
  currentTarget: unknown;
  timeStamp: number;
  nativeEvent: { pageX: number; pageY: number };
}

const DOUBLE_TAP_TIME = 350;
const DOUBLE_TAP_REACH = 16;

let last = { control: undefined as unknown, at: -Infinity, x: 0, y: 0 };

/**
 * The second half of a double tap, on the same control or on whatever the first half put under the
 * thumb. A control that `repeats` takes both halves.
 */
export function isStrayTap(
  { currentTarget, timeStamp, nativeEvent }: Touch,
  repeats = false,
): boolean {
  const { pageX: x, pageY: y } = nativeEvent;
  const isStray =
    !(repeats && currentTarget === last.control) &&
    timeStamp - last.at < DOUBLE_TAP_TIME &&
    Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_REACH;
  if (!isStray) last = { control: currentTarget, at: timeStamp, x, y };
  return isStray;
}
