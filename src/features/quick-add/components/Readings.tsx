import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import type { Reading } from '@/domain/quickAdd/line';
import type { QuickAdd } from '@/domain/quickAdd/parse';
import { minuteText } from '@/domain/time';
import { repeatText } from '@/i18n/repeats';
import { useWords } from '@/stores/hooks';
import type { QuickPlace } from '../hooks/useQuickPlace';

/** What the line gave: sure values, guesses, and what is still to be filled in by hand. */
export function Readings({ line, place }: { line: QuickAdd; place: QuickPlace }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { day, startMinute, durationMinutes, repeat } = line;

  function chip<T>(
    icon: IconName,
    { value, sure }: Reading<T>,
    text: (value: T) => string,
  ): ReactNode {
    const label = sure ? text(value) : t('quickAdd.guess', { value: text(value) });
    return <Chip icon={icon} label={label} tone={sure ? 'accent' : 'warning'} />;
  }
  const timeText = (start: number): string =>
    minuteText(start) + (durationMinutes ? `–${minuteText(start + durationMinutes.value)}` : '');

  return (
    <View role="status" aria-live="polite" style={styles.chips}>
      {day ? (
        chip('calendar', day, (it) => words.date(it, 'short'))
      ) : (
        <Chip icon="calendar" label={t('quickAdd.missing.day')} />
      )}
      {startMinute ? (
        chip('clock-outline', startMinute, timeText)
      ) : (
        <Chip icon="clock-outline" label={t('quickAdd.missing.time')} />
      )}
      {repeat && chip('repeat', repeat, (it) => repeatText(it, words))}
      {line.unsupportedRepeat && (
        <Chip icon="repeat-off" tone="warning" label={t('quickAdd.unsupportedRepeat')} />
      )}
      {typeof place === 'object' ? (
        chip('map-marker', place, words.name)
      ) : (
        <Chip
          icon="map-marker"
          label={
            place
              ? t(`quickAdd.${place}`, { query: line.placeQuery?.value })
              : t('quickAdd.missing.place')
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
