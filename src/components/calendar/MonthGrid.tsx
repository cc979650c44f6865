import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { daysOfMonth } from '@/domain/months';
import { weekdayOf, type Day } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { filledWith, sharedStyle } from '@/theme/sharedStyle';
import { usePalette } from '@/theme/ThemeProvider';
import { space, TARGET } from '@/theme/tokens';
import { Tap } from '../Press';
import { Text } from '../Text';
import { dayColor, dayTitle, WEEK } from './dayLooks';

/** Just under a seventh, so that rounding never pushes Saturday onto the next row. */
const CELL_PERCENT = 14.28;

interface Props {
  month: Day;
  highlighted: Day | null;
  onPress(day: Day): void;
  cellHeight?: number;
  /** What stands under a day's number, and what a screen reader adds for it. */
  detailOf?(day: Day): { view: ReactNode; spoken?: string };
}

function useDayColors(): Parameters<typeof dayColor>[2] {
  const { danger, saturday, text } = usePalette();
  return { red: danger.text, blue: saturday, plain: text };
}

const WeekdayNames = memo(function WeekdayNames(): ReactNode {
  const words = useWords();
  const colors = { ...useDayColors(), plain: usePalette().muted };
  return (
    <View aria-hidden style={[styles.days, styles.names]}>
      {WEEK.map((weekday) => (
        <Text
          key={weekday}
          variant="small"
          center
          maxScale={1.35}
          color={dayColor(weekday, undefined, colors)}
          style={styles.cell}
        >
          {words.weekday(weekday, 'abbreviated')}
        </Text>
      ))}
    </View>
  );
});

const DayNumber = memo(function DayNumber({
  date,
  color,
  isHighlighted,
}: {
  date: number;
  color: string;
  isHighlighted: boolean;
}): ReactNode {
  const { accent } = usePalette();
  return (
    <Text
      variant="strong"
      center
      maxScale={1.35}
      color={isHighlighted ? accent.onSolid : color}
      style={[styles.number, isHighlighted && filledWith(accent.solid)]}
    >
      {date}
    </Text>
  );
});

/** The days flow after a gap, so that each month reuses the same cells. */
export function MonthGrid({
  month,
  highlighted,
  onPress,
  cellHeight = TARGET,
  detailOf,
}: Props): ReactNode {
  const words = useWords();
  const colors = useDayColors();
  const gap = WEEK.indexOf(weekdayOf(month));
  const tall = sharedStyle(`tall ${cellHeight}`, () => ({ minHeight: cellHeight }));
  return (
    <View>
      <WeekdayNames />
      <View style={styles.days}>
        <View style={{ width: `${gap * CELL_PERCENT}%` }} />
        {daysOfMonth(month).map((day, index) => {
          const detail = detailOf?.(day);
          return (
            <Tap
              key={index}
              aria-label={[dayTitle(day, words), detail?.spoken].filter(Boolean).join(', ')}
              onPress={() => onPress(day)}
              style={[styles.cell, tall]}
            >
              <DayNumber
                date={index + 1}
                color={dayColor(WEEK[(gap + index) % 7], day, colors)}
                isHighlighted={day === highlighted}
              />
              {detail?.view}
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap' },
  names: { paddingVertical: space.sm },
  cell: { width: `${CELL_PERCENT}%`, alignItems: 'center' },
  number: { width: 34, lineHeight: 34, borderRadius: 13, overflow: 'hidden' },
});
