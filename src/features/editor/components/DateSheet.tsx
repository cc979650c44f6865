import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MonthArrows } from '@/components/calendar/MonthArrows';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { monthOf } from '@/domain/months';
import type { Day } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { useScaleThatFits } from '@/theme/room';
import { space } from '@/theme/tokens';

interface Props {
  title: string;
  value: Day | null;
  /** Which month to open at when there is no value. */
  near: Day;
  onPick(day: Day): void;
  onClose(): void;
  children?: ReactNode;
}

const MONTH_AND_ARROWS_WIDTH = 285;

export function DateSheet({ title, value, near, onPick, onClose, children }: Props): ReactNode {
  const { date } = useWords();
  const maxScale = useScaleThatFits(MONTH_AND_ARROWS_WIDTH);
  const [month, setMonth] = useState(monthOf(value ?? near));
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.month}>
        <Text variant="title" maxScale={maxScale} style={styles.name}>
          {date(month, 'month')}
        </Text>
        <MonthArrows month={month} onChange={setMonth} />
      </View>
      <View style={styles.grid}>
        <MonthGrid
          month={month}
          highlighted={value}
          onPress={(day) => {
            onPick(day);
            onClose();
          }}
        />
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  month: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.xs },
  name: { flex: 1 },
  // Room for six weeks, so that the arrows stay put from month to month.
  grid: { minHeight: 302 },
});
