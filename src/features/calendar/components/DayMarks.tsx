import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/Text';
import { holidayOn, type Holiday } from '@/domain/holidays';
import type { Occurrence } from '@/domain/occurrences';
import type { Day } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { toneFor } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { typeScale } from '@/theme/tokens';

const MOST_DOTS = 3;
/** As shares of the font size. */
const LETTER_WIDTH = { hangul: 0.88, latin: 0.52 };

/** Small enough that no word of the name breaks in its cell. */
function fontSizeFor(name: string, screenWidth: number): number {
  const longestWord = Math.max(...name.split(' ').map((word) => word.length));
  const letterWidth = LETTER_WIDTH[/[가-힣]/.test(name) ? 'hangul' : 'latin'];
  return Math.min(typeScale.tiny.size, screenWidth / 7 / (longestWord * letterWidth));
}

function HolidayName({ holiday }: { holiday: Holiday }): ReactNode {
  const name = useWords().name(holiday);
  const { danger } = usePalette();
  const fontSize = fontSizeFor(name, useWindowDimensions().width);
  return (
    <Text
      variant="tiny"
      center
      maxScale={1}
      color={danger.text}
      style={[styles.holiday, { fontSize }]}
    >
      {name}
    </Text>
  );
}

export function DayMarks({ day, occurrences }: { day: Day; occurrences: Occurrence[] }): ReactNode {
  const { dark } = usePalette();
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
      {holiday && <HolidayName holiday={holiday} />}
    </>
  );
}

const styles = StyleSheet.create({
  dots: { height: 9, flexDirection: 'row', alignItems: 'center', gap: 3 },
  dot: { width: 6, height: 6, borderRadius: 3 },
  holiday: { marginHorizontal: -3, letterSpacing: -0.3 },
});
