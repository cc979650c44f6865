import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, type Ref } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';
import type { ShownDayStore } from './useShownDay';

interface DayScroll {
  /** To a point on the timeline, now or once Today is in front again. */
  scrollTo(y: number): void;
  scroller: ScrollViewProps & { ref: Ref<ScrollView> };
  /** For a header that scrolls with the day. */
  onHeaderLayout: ViewProps['onLayout'];
}

export function useDayScroll(shownDay: ShownDayStore, pinsHeader: boolean): DayScroll {
  const navigation = useNavigation();
  const ref = useRef<ScrollView>(null);
  const headerHeight = useRef(0);
  const opening = useRef({ y: 0, isDue: false });

  const scrollIfDue = useCallback(() => {
    if (!opening.current.isDue || !navigation.isFocused()) return;
    opening.current.isDue = false;
    ref.current?.scrollTo({ y: opening.current.y, animated: false });
  }, [navigation]);
  useFocusEffect(scrollIfDue);

  return {
    scrollTo: useCallback(
      (y) => {
        opening.current = { y: pinsHeader || y === 0 ? y : y + headerHeight.current, isDue: true };
        if (shownDay.getState().isScrolled) shownDay.setState({ isScrolled: false });
        scrollIfDue();
      },
      [shownDay, pinsHeader, scrollIfDue],
    ),
    scroller: {
      ref,
      scrollEventThrottle: 100,
      onScroll({ nativeEvent: { contentOffset } }) {
        if (Math.abs(contentOffset.y - opening.current.y) > 1)
          shownDay.setState({ isScrolled: true });
      },
    },
    // A covered screen can report no height.
    onHeaderLayout: ({ nativeEvent: { layout } }) => {
      headerHeight.current = layout.height || headerHeight.current;
    },
  };
}
