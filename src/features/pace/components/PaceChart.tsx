import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import type { PaceSample } from '@/domain/pace';
import { dayOf } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';

const TALLEST_BAR = 110;
const MOST_SHOWN = 6;

export function PaceChart({ samples }: { samples: PaceSample[] }): ReactNode {
  const { t, date, zone } = useWords();
  const { accent, muted } = usePalette();
  const shown = samples.slice(-MOST_SHOWN);
  const perMinute =
    TALLEST_BAR / Math.max(...shown.flatMap(({ planned, actual }) => [planned, actual]));
  const looks = {
    planned: { borderWidth: 1.5, borderColor: muted },
    actual: { backgroundColor: accent.solid },
  };
  return (
    <>
      <View style={styles.row}>
        {shown.map(({ at, planned, actual }, index) => (
          <View
            key={index}
            role="img"
            aria-label={t('pace.bar', { date: date(dayOf(at, zone), 'short'), planned, actual })}
            style={styles.sample}
          >
            <View style={styles.bars}>
              <View style={[styles.bar, looks.planned, { height: planned * perMinute }]} />
              <View style={[styles.bar, looks.actual, { height: actual * perMinute }]} />
            </View>
            <Text variant="label" maxScale={1.2}>
              {actual}
            </Text>
            <Text variant="caption" muted maxScale={1.1}>
              {date(dayOf(at, zone), 'numeric')}
            </Text>
          </View>
        ))}
      </View>
      <View style={[styles.row, styles.legend]}>
        {(['planned', 'actual'] as const).map((kind) => (
          <View key={kind} style={styles.key}>
            <View style={[styles.swatch, looks[kind]]} />
            <Text variant="caption" muted>
              {t(`pace.${kind}`)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  sample: { flex: 1, alignItems: 'center' },
  bars: {
    height: TALLEST_BAR,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    marginVertical: space.xs,
  },
  bar: { width: 15, borderRadius: 5 },
  legend: { flexWrap: 'wrap', columnGap: space.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});
