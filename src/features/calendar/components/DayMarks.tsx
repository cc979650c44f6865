import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Text } from '@/components/Text';
import { holidayOn, type Holiday } from '@/domain/holidays';
import type { Day } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { markColor } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { typeScale } from '@/theme/tokens';

const MOST_DOTS = 3;
const DOT_PITCH = 9;
/** As shares of the font size. */
const LETTER_WIDTH = { hangul: 0.88, latin: 0.52 };
/** A cell is at least this many ems wide, so that the names on a run of holidays stay apart. */
const LEAST_EMS = 4.6;
const AROUND_GRID = 26;

/** Small enough that no word of the name breaks in its cell. */
function fontSizeFor(name: string, screenWidth: number): number {
  const longestWord = Math.max(...name.split(' ').map((word) => word.length));
  const letterWidth = LETTER_WIDTH[/[가-힣]/.test(name) ? 'hangul' : 'latin'];
  return Math.min(
    typeScale.tiny.size,
    (screenWidth - AROUND_GRID) / 7 / Math.max(LEAST_EMS, longestWord * letterWidth),
  );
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

/** The later dots are the first one's shadows, so that a month is a third of the views. */
function dotsStyle([first, ...others]: string[]): ViewStyle {
  return {
    backgroundColor: first,
    marginRight: others.length * DOT_PITCH,
    boxShadow:
      others.map((color, index) => `${(index + 1) * DOT_PITCH}px 0 0 ${color}`).join(', ') ||
      undefined,
  };
}

export function DayMarks({ day, colors }: { day: Day; colors: string[] }): ReactNode {
  const { dark } = usePalette();
  const holiday = holidayOn(day);
  const dots = colors.slice(0, MOST_DOTS).map((color) => markColor(color, dark));
  return (
    <>
      <View style={[styles.dot, dotsStyle(dots)]} />
      {holiday && <HolidayName holiday={holiday} />}
    </>
  );
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, marginVertical: 2, borderRadius: 3 },
  holiday: { marginHorizontal: -1, letterSpacing: -0.3 },
});
