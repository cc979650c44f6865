import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { MINUTE, type Instant } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { filledWith } from '@/theme/sharedStyle';
import { useFontScale, usePalette } from '@/theme/ThemeProvider';
import type { TimeScale } from '../hooks/useTimeScale';

const LABEL_HEIGHT = 28;
const LABEL_WIDTH = 48;
const LABEL_MAX_SCALE = 1.4;
/** An hour's label makes way for the now-line's when they are this close. */
const LABEL_CLEARANCE = 10 * MINUTE;

/** The width of the column of times. */
export const useGutter = (): number => LABEL_WIDTH * Math.min(useFontScale(), LABEL_MAX_SCALE);

const HourRule = memo(function HourRule({
  label,
  top,
}: {
  label?: string;
  top: number;
}): ReactNode {
  const { border } = usePalette();
  const left = useGutter();
  return (
    <>
      <Text
        aria-hidden
        variant="caption"
        muted
        maxScale={LABEL_MAX_SCALE}
        style={[styles.centred, styles.label, { top }]}
      >
        {label}
      </Text>
      <View style={[styles.rule, filledWith(border), { top, left }]} />
    </>
  );
});

export function HourRules({
  hours,
  scale: { now, yOf },
}: {
  hours: Instant[];
  scale: TimeScale;
}): ReactNode {
  const { clock } = useWords();
  return hours.map((hour) => (
    <HourRule
      key={hour}
      label={now !== undefined && Math.abs(hour - now) < LABEL_CLEARANCE ? undefined : clock(hour)}
      top={yOf(hour)}
    />
  ));
}

export function NowLine({ now, top }: { now: Instant; top: number }): ReactNode {
  const { t, clock } = useWords();
  const { danger } = usePalette();
  const gutter = useGutter();
  return (
    <View
      role="img"
      aria-label={t('today.nowLine', { time: clock(now) })}
      style={[styles.centred, styles.now, { top }]}
    >
      <Text
        variant="small"
        color={danger.text}
        maxScale={LABEL_MAX_SCALE}
        style={{ width: gutter - 8 }}
      >
        {clock(now)}
      </Text>
      <View style={[styles.dot, filledWith(danger.solid)]} />
      <View style={[styles.nowLine, filledWith(danger.solid)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { position: 'absolute', left: 0, height: LABEL_HEIGHT, marginTop: -LABEL_HEIGHT / 2 },
  label: { lineHeight: LABEL_HEIGHT },
  rule: { position: 'absolute', right: 0, height: 1 },
  now: { right: 0, flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  nowLine: { flex: 1, height: 1.5, opacity: 0.4 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
