import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayColor, dayTitle, WEEK } from '@/components/calendar/dayLooks';
import { Swipe } from '@/components/calendar/Swipe';
import { Tap } from '@/components/Press';
import { Text } from '@/components/Text';
import { weekOf } from '@/domain/months';
import { shiftDay, type Day } from '@/domain/time';
import { useToday, useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';

export function DateStrip({ day: chosen, onDay }: { day: Day; onDay(day: Day): void }): ReactNode {
  const words = useWords();
  const today = useToday();
  const { header } = usePalette();
  return (
    <Swipe onTurn={(step) => onDay(shiftDay(chosen, 7 * step))}>
      <View role="radiogroup" aria-label={words.t('today.chooseDay')} style={styles.strip}>
        {weekOf(chosen).map((day, column) => {
          const checked = day === chosen;
          const color = checked
            ? header.accent.onSolid
            : dayColor(WEEK[column], day, { ...header, plain: header.text });
          return (
            <Tap
              key={column}
              role="radio"
              aria-checked={checked}
              aria-label={dayTitle(day, words)}
              onPress={() => onDay(day)}
              style={[
                styles.day,
                day === today && { backgroundColor: header.glass },
                checked && { backgroundColor: header.accent.solid },
              ]}
            >
              <Text variant="caption" maxScale={1.4} color={color}>
                {words.weekday(WEEK[column], 'narrow')}
              </Text>
              <Text variant="strong" maxScale={1.4} color={color}>
                {Number(day.slice(8))}
              </Text>
            </Tap>
          );
        })}
      </View>
    </Swipe>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -4 },
  day: { flex: 1, alignItems: 'center', paddingVertical: 5, borderRadius: radius.md },
});
