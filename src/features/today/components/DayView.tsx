import { useEffect, useEffectEvent, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { HeroStatusBar, useHasRoomForHero } from '@/components/Headers';
import type { Plan } from '@/domain/plan';
import type { Instant } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { useTimeScale } from '../hooks/useTimeScale';
import { layOutDay } from '../layout';
import { Timeline } from './Timeline';

interface Props {
  header: ReactNode;
  notices: ReactNode;
  plans: Plan[];
  dayStart: Instant;
  dayEnd: Instant;
  focusAt?: Instant;
}

/** On a short screen the header scrolls away with the day, and the day is not scrolled to now. */
export function DayView({ header, notices, plans, dayStart, dayEnd, focusAt }: Props): ReactNode {
  const { t } = useWords();
  const { background } = usePalette();
  const pinsHeader = useHasRoomForHero();
  const blocks = useMemo(() => layOutDay(plans, dayStart, dayEnd), [plans, dayStart, dayEnd]);
  const scale = useTimeScale(blocks, dayStart, dayEnd, focusAt);

  const scroller = useRef<ScrollView>(null);
  const showWhatMatters = useEffectEvent(() => {
    if (pinsHeader) scroller.current?.scrollTo({ y: scale.focusY, animated: false });
  });
  useEffect(() => showWhatMatters(), [dayStart, focusAt, plans.length, scale.first]);

  const top = (
    <>
      {header}
      {notices}
    </>
  );
  return (
    <View style={[styles.fill, { backgroundColor: background }]}>
      {pinsHeader ? top : <HeroStatusBar />}
      <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.content}>
        {!pinsHeader && top}
        {blocks.length > 0 ? (
          <Timeline dayStart={dayStart} blocks={blocks} scale={scale} />
        ) : (
          <EmptyState
            icon="coffee-outline"
            title={t('today.emptyTitle')}
            text={t('today.emptyText')}
          />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: 72 },
});
