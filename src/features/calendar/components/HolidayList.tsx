import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { holidayOn } from '@/domain/holidays';
import { daysOfMonth } from '@/domain/months';
import type { Day } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';

/** The names in full and at the user's text size, which the grid has no room for. */
export const HolidayList = memo(function HolidayList({ month }: { month: Day }): ReactNode {
  const words = useWords();
  const { danger } = usePalette();
  const holidays = daysOfMonth(month).flatMap((day) => holidayOn(day) ?? []);
  if (holidays.length === 0) return null;
  return (
    <Card title={words.t('calendar.holidays')}>
      {holidays.map((holiday, index) => (
        <View key={index} style={styles.row}>
          <Text muted>{words.date(holiday.date, 'short')}</Text>
          <Text variant="label" color={danger.text} style={styles.name}>
            {words.name(holiday)}
          </Text>
        </View>
      ))}
      {holidays[0].provisional && (
        <Text variant="caption" muted>
          {words.t('calendar.provisional')}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  name: { flexShrink: 1 },
});
