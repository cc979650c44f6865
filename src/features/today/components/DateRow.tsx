import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { dayTitle } from '@/components/calendar/dayLooks';
import { Tap } from '@/components/Press';
import { Text } from '@/components/Text';
import { shiftDay } from '@/domain/time';
import { useToday, useWords } from '@/stores/hooks';
import { useScaleThatFits } from '@/theme/room';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space, TARGET } from '@/theme/tokens';
import { useShowDay, useShownDay } from '../hooks/useShownDay';

const BackToToday = memo(function BackToToday(): ReactNode {
  const { t } = useWords();
  const today = useToday();
  const showDay = useShowDay();
  const { header } = usePalette();
  return (
    <Tap
      onPress={() => showDay(() => today)}
      aria-label={t('today.backToToday')}
      style={styles.todayTarget}
    >
      <Text
        variant="small"
        maxScale={1.4}
        color={header.text}
        style={[styles.today, { backgroundColor: header.glassBorder }]}
      >
        {t('common.today')}
      </Text>
    </Tap>
  );
});

const DATE_AND_BUTTONS_WIDTH = 290;

function ShownDate(): ReactNode {
  const words = useWords();
  const { day, today } = useShownDay();
  const { header } = usePalette();
  const maxScale = useScaleThatFits(DATE_AND_BUTTONS_WIDTH);
  return (
    <>
      <Text color={header.muted} maxScale={maxScale} style={styles.date}>
        {dayTitle(day, words)}
      </Text>
      {day !== today && <BackToToday />}
    </>
  );
}

export function DateRow(): ReactNode {
  const words = useWords();
  const showDay = useShowDay();
  const { header } = usePalette();
  return (
    <View style={styles.row}>
      <ShownDate />
      <IconButton
        repeats
        icon="chevron-left"
        color={header.muted}
        label={words.t('today.previousWeek')}
        onPress={() => showDay((shown) => shiftDay(shown, -7))}
      />
      <IconButton
        repeats
        icon="chevron-right"
        color={header.muted}
        label={words.t('today.nextWeek')}
        onPress={() => showDay((shown) => shiftDay(shown, 7))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.md,
    marginBottom: -space.sm,
    zIndex: 1,
  },
  date: { flex: 1, paddingVertical: space.sm },
  todayTarget: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  today: {
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
