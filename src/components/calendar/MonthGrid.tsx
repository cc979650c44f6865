import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { weeksOfMonth } from '@/domain/months';
import type { Day } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { filledWith } from '@/theme/sharedStyle';
import { usePalette } from '@/theme/ThemeProvider';
import { space, TARGET } from '@/theme/tokens';
import { Tap } from '../Press';
import { Text } from '../Text';
import { dayColor, dayTitle, WEEK } from './dayLooks';

interface Props {
  month: Day;
  highlighted: Day | null;
  onPress(day: Day): void;
  cellHeight?: number;
  /** What stands under a day's number, and what a screen reader adds for it. */
  detailOf?(day: Day): { view: ReactNode; spoken?: string };
}

export function MonthGrid({
  month,
  highlighted,
  onPress,
  cellHeight = TARGET,
  detailOf,
}: Props): ReactNode {
  const words = useWords();
  const { danger, saturday, text, muted, accent } = usePalette();
  const colors = { red: danger.text, blue: saturday, plain: text };

  function cell(day: Day | null, column: number): ReactNode {
    if (!day) return <View key={column} style={styles.cell} />;
    const detail = detailOf?.(day);
    const isHighlighted = day === highlighted;
    return (
      <Tap
        key={column}
        aria-label={[dayTitle(day, words), detail?.spoken].filter(Boolean).join(', ')}
        onPress={() => onPress(day)}
        style={[styles.cell, { minHeight: cellHeight }]}
      >
        <View style={[styles.number, isHighlighted && filledWith(accent.solid)]}>
          <Text
            variant="strong"
            maxScale={1.35}
            color={isHighlighted ? accent.onSolid : dayColor(WEEK[column], day, colors)}
          >
            {Number(day.slice(8))}
          </Text>
        </View>
        {detail?.view}
      </Tap>
    );
  }

  return (
    <View>
      <View aria-hidden style={[styles.week, styles.names]}>
        {WEEK.map((weekday) => (
          <Text
            key={weekday}
            variant="small"
            center
            maxScale={1.35}
            color={dayColor(weekday, undefined, { ...colors, plain: muted })}
            style={styles.cell}
          >
            {words.weekday(weekday, 'abbreviated')}
          </Text>
        ))}
      </View>
      {weeksOfMonth(month).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map(cell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  names: { paddingVertical: space.sm },
  cell: { flex: 1, alignItems: 'center' },
  number: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
  },
});
