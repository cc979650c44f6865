import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayColor, dayTitle } from '@/components/calendar/dayLooks';
import { Swipe } from '@/components/calendar/Swipe';
import { Tap } from '@/components/Press';
import { Text } from '@/components/Text';
import { weekOf } from '@/domain/months';
import { shiftDay, weekdayOf, type Day } from '@/domain/time';
import { useToday, useWords } from '@/stores/hooks';
import { filledWith } from '@/theme/sharedStyle';
import { usePalette } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';
import { useShowDay, useShownDay } from '../hooks/useShownDay';

const StripDay = memo(function StripDay({
  day,
  checked,
}: {
  day: Day;
  checked: boolean;
}): ReactNode {
  const showDay = useShowDay();
  const words = useWords();
  const today = useToday();
  const { header } = usePalette();
  const weekday = weekdayOf(day);
  const color = checked
    ? header.accent.onSolid
    : dayColor(weekday, day, { ...header, plain: header.text });
  return (
    <Tap
      role="radio"
      aria-checked={checked}
      aria-label={dayTitle(day, words)}
      onPress={() => showDay(() => day)}
      style={[
        styles.day,
        day === today && filledWith(header.glass),
        checked && filledWith(header.accent.solid),
      ]}
    >
      <Text variant="caption" maxScale={1.4} color={color}>
        {words.weekday(weekday, 'narrow')}
      </Text>
      <Text variant="strong" maxScale={1.4} color={color}>
        {Number(day.slice(8))}
      </Text>
    </Tap>
  );
});

function Week(): ReactNode {
  const { day: shown } = useShownDay();
  return weekOf(shown).map((day, column) => (
    <StripDay key={column} day={day} checked={day === shown} />
  ));
}

export function DateStrip(): ReactNode {
  const { t } = useWords();
  const showDay = useShowDay();
  return (
    <Swipe onTurn={(step) => showDay((shown) => shiftDay(shown, 7 * step))}>
      <View role="radiogroup" aria-label={t('today.chooseDay')} style={styles.strip}>
        <Week />
      </View>
    </Swipe>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -4 },
  day: { flex: 1, alignItems: 'center', paddingVertical: 5, borderRadius: radius.md },
});
