import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { holidayOn } from '@/domain/holidays';
import type { Occurrence } from '@/domain/occurrences';
import type { Day } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { toneFor } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';

const MOST_DOTS = 3;

export function DayMarks({ day, occurrences }: { day: Day; occurrences: Occurrence[] }): ReactNode {
  const words = useWords();
  const { danger, dark } = usePalette();
  const holiday = holidayOn(day);
  return (
    <>
      <View style={styles.dots}>
        {occurrences.slice(0, MOST_DOTS).map(({ choices }, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { backgroundColor: dark ? toneFor(choices.color, dark).solid : choices.color },
            ]}
          />
        ))}
      </View>
      {holiday && (
        <Text
          variant="tiny"
          center
          maxScale={1}
          numberOfLines={2}
          color={danger.text}
          style={styles.holiday}
        >
          {words.name(holiday)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dots: { height: 9, flexDirection: 'row', alignItems: 'center', gap: 3 },
  dot: { width: 6, height: 6, borderRadius: 3 },
  holiday: { marginHorizontal: -3, letterSpacing: -0.3 },
});
