import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { HeroStatusBar, useHasRoomForHero } from '@/components/Headers';
import type { TabProps } from '@/navigation/routes';
import { filledWith } from '@/theme/sharedStyle';
import { usePalette } from '@/theme/ThemeProvider';
import { AddButton } from '../components/AddButton';
import { DayPages } from '../components/DayPages';
import { TodayHeader } from '../components/TodayHeader';
import { TodayNotices } from '../components/TodayNotices';
import { createShownDay, ShownDayContext } from '../hooks/useShownDay';

export function TodayScreen({ route }: TabProps<'Today'>): ReactNode {
  const { background } = usePalette();
  const pinsHeader = useHasRoomForHero();
  const shownDay = useMemo(() => createShownDay(route.params), [route.params]);
  const scroller = useRef<ScrollView>(null);
  const openedAt = useRef(0);
  const scrollTo = useCallback((y: number) => {
    openedAt.current = y;
    scroller.current?.scrollTo({ y, animated: false });
  }, []);
  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent: { contentOffset } }) => {
    if (Math.abs(contentOffset.y - openedAt.current) > 1) shownDay.setState({ isScrolled: true });
  };
  const top = (
    <>
      <TodayHeader />
      <TodayNotices />
    </>
  );

  return (
    <ShownDayContext value={shownDay}>
      <View style={[styles.screen, filledWith(background)]}>
        {pinsHeader ? top : <HeroStatusBar />}
        <ScrollView
          ref={scroller}
          tabIndex={0}
          onScroll={onScroll}
          scrollEventThrottle={100}
          contentContainerStyle={styles.content}
        >
          {!pinsHeader && top}
          <DayPages scrollTo={scrollTo} />
        </ScrollView>
        <AddButton />
      </View>
    </ShownDayContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: 72 },
});
