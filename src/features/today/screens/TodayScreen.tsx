import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HeroStatusBar, useHasRoomForHero } from '@/components/Headers';
import type { TabProps } from '@/navigation/routes';
import { filledWith } from '@/theme/sharedStyle';
import { usePalette } from '@/theme/ThemeProvider';
import { AddButton } from '../components/AddButton';
import { DayPages } from '../components/DayPages';
import { TodayHeader } from '../components/TodayHeader';
import { TodayNotices } from '../components/TodayNotices';
import { useDayScroll } from '../hooks/useDayScroll';
import { ShownDayContext, useShownDayStore } from '../hooks/useShownDay';

export function TodayScreen({ route }: TabProps<'Today'>): ReactNode {
  const { background } = usePalette();
  const pinsHeader = useHasRoomForHero();
  const shownDay = useShownDayStore(route.params);
  const { scrollTo, scroller, onHeaderLayout } = useDayScroll(shownDay, pinsHeader);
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
        <ScrollView {...scroller} tabIndex={0} contentContainerStyle={styles.content}>
          {!pinsHeader && <View onLayout={onHeaderLayout}>{top}</View>}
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
