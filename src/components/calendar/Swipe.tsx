import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

const SWIPE_DISTANCE = 40;

/** Turns to the next page (1) or the one before (-1), and leaves vertical scrolling alone. */
export function Swipe({
  onTurn,
  children,
}: {
  onTurn(step: 1 | -1): void;
  children: ReactNode;
}): ReactNode {
  const turn = useLatestCallback(onTurn);
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SWIPE_DISTANCE / 2, SWIPE_DISTANCE / 2])
        .failOffsetY([-SWIPE_DISTANCE / 2, SWIPE_DISTANCE / 2])
        .onEnd(({ translationX }) => {
          if (Math.abs(translationX) >= SWIPE_DISTANCE) turn(translationX < 0 ? 1 : -1);
        }),
    [turn],
  );
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
