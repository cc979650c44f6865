import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { dayTitle } from '@/components/calendar/dayLooks';
import { Hero } from '@/components/Headers';
import { Skeleton } from '@/components/Loading';
import { Tap } from '@/components/Press';
import { Text } from '@/components/Text';
import type { Plan } from '@/domain/plan';
import { shiftDay, type Day } from '@/domain/time';
import { useToday, useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space, TARGET } from '@/theme/tokens';
import { useHeadline } from '../hooks/useHeadline';
import { DateStrip } from './DateStrip';
import { NextCard } from './NextCard';

interface Props {
  day: Day;
  plans: Plan[];
  onDay(day: Day): void;
}

export function TodayHeader({ day, plans, onDay }: Props): ReactNode {
  const words = useWords();
  const today = useToday();
  const { header } = usePalette();
  const headline = useHeadline(day, plans);
  const { t } = words;
  return (
    <Hero>
      <View style={styles.dateRow}>
        <Text color={header.muted} maxScale={1.4} style={styles.date}>
          {dayTitle(day, words)}
        </Text>
        {day !== today && (
          <Tap
            onPress={() => onDay(today)}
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
        )}
        <IconButton
          icon="chevron-left"
          color={header.muted}
          label={t('today.previousWeek')}
          onPress={() => onDay(shiftDay(day, -7))}
        />
        <IconButton
          icon="chevron-right"
          color={header.muted}
          label={t('today.nextWeek')}
          onPress={() => onDay(shiftDay(day, 7))}
        />
      </View>
      {headline ? (
        <Text variant="display" role="heading" color={header.text}>
          {headline.title}
        </Text>
      ) : (
        <Skeleton width="70%" height={36} color={header.glass} />
      )}
      <NextCard card={headline?.card} day={day} />
      <DateStrip day={day} onDay={onDay} />
    </Hero>
  );
}

const styles = StyleSheet.create({
  dateRow: {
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
