import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HeroStatusBar, useHasRoomForHero } from '@/components/Headers';
import type { TabProps } from '@/navigation/routes';
import { filledWith } from '@/theme/sharedStyle';
import { usePalette } from '@/theme/ThemeProvider';
import { AddButton } from '../components/AddButton';
import { DayPages } from '../components/DayPages';
import { TodayHeader } from '../components/TodayHeader';
import { TodayNotices } from '../components/TodayNotices';
import { createShownDay, ShownDayContext } from '../hooks/useShownDay';

/** On a short screen the header scrolls away with the day, and the day is not scrolled to now. */
export function TodayScreen({ route }: TabProps<'Today'>): ReactNode {
  const { background } = usePalette();
  const pinsHeader = useHasRoomForHero();
  const shownDay = useMemo(() => createShownDay(route.params), [route.params]);
  const scroller = useRef<ScrollView>(null);
  const scrollTo = useCallback(
    (y: number) => pinsHeader && scroller.current?.scrollTo({ y, animated: false }),
    [pinsHeader],
  );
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
        <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.content}>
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
