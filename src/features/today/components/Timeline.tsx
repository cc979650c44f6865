import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/Text';
import { MINUTE, type Instant } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { filledWith } from '@/theme/sharedStyle';
import { useFontScale, usePalette } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';
import type { TimeScale } from '../hooks/useTimeScale';
import type { Block } from '../layout';
import type { BlockProps } from './blockProps';
import { PlacedBlock } from './PlacedBlock';

const GAP = 3;
const RULE_HEIGHT = 28;
const LABEL_WIDTH = 48;
const LABEL_MAX_SCALE = 1.4;
/** An hour's label makes way for the now-line's when they are this close. */
const LABEL_CLEARANCE = 10 * MINUTE;

/** The header and the tab bar take at least this much of the screen's height. */
const LEAST_CHROME = 360;

interface RuleProps {
  label: string;
  gutter: number;
  top: number;
}

const HourRule = memo(function HourRule({ label, gutter, top }: RuleProps): ReactNode {
  const { border } = usePalette();
  return (
    <View aria-hidden style={[styles.rule, { top }]}>
      <Text variant="caption" muted maxScale={LABEL_MAX_SCALE} style={{ width: gutter }}>
        {label}
      </Text>
      <View style={[styles.line, filledWith(border)]} />
    </View>
  );
});

interface Props {
  blocks: Block[];
  scale: TimeScale;
  /** Until then, only what the screen shows first is drawn. */
  isWhole: boolean;
}

export const Timeline = memo(function Timeline({ blocks, scale, isWhole }: Props): ReactNode {
  const { t, clock } = useWords();
  const { danger } = usePalette();
  const gutter = LABEL_WIDTH * Math.min(useFontScale(), LABEL_MAX_SCALE);
  const screen = useWindowDimensions();
  const lane = screen.width - 2 * space.lg - gutter + GAP;
  const { hours, now, yOf, focusY } = scale;
  const isDrawn = (from: Instant, to = from): boolean =>
    isWhole ||
    (yOf(to) >= focusY - 2 * space.xl && yOf(from) <= focusY + screen.height - LEAST_CHROME);
  const frameOf = ({ from, to, column, columns }: Block): BlockProps['frame'] => ({
    top: yOf(from),
    height: Math.max(2, yOf(to) - yOf(from) - GAP),
    left: gutter + (column * lane) / columns,
    width: lane / columns - GAP,
  });

  return (
    <View style={[styles.timeline, { height: yOf(hours[hours.length - 1]) }]}>
      {hours.map(
        (hour) =>
          isDrawn(hour) && (
            <HourRule
              key={hour}
              label={now !== undefined && Math.abs(hour - now) < LABEL_CLEARANCE ? '' : clock(hour)}
              gutter={gutter}
              top={yOf(hour)}
            />
          ),
      )}
      {blocks.map(
        (block) =>
          isDrawn(block.from, block.to) && (
            <PlacedBlock
              key={block.kind + block.plan.occurrence.id}
              kind={block.kind}
              plan={block.plan}
              frame={frameOf(block)}
            />
          ),
      )}
      {now !== undefined && (
        <View
          role="img"
          aria-label={t('today.nowLine', { time: clock(now) })}
          style={[styles.rule, styles.now, { top: yOf(now) }]}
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
          <View style={[styles.line, styles.nowLine, filledWith(danger.solid)]} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  timeline: { margin: space.lg, marginVertical: space.xl },
  rule: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: RULE_HEIGHT,
    marginTop: -RULE_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  now: { pointerEvents: 'none' },
  line: { flex: 1, height: 1 },
  nowLine: { height: 1.5, opacity: 0.4 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
