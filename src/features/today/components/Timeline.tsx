import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/Text';
import { HOUR, MINUTE, type Instant } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { filledWith } from '@/theme/sharedStyle';
import { useFontScale, usePalette } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';
import type { TimeScale } from '../hooks/useTimeScale';
import type { Block } from '../layout';
import { Blocks, LaterBlocks, type Placed } from './Blocks';

const GAP = 3;
const RULE_HEIGHT = 28;
const LABEL_WIDTH = 48;
const LABEL_MAX_SCALE = 1.4;
/** An hour's label makes way for the now-line's when they are this close. */
const LABEL_CLEARANCE = 10 * MINUTE;

interface RuleProps {
  label: string;
  gutter: number;
  spacing: number;
}

const HourRule = memo(function HourRule({ label, gutter, spacing }: RuleProps): ReactNode {
  const { border } = usePalette();
  return (
    <View aria-hidden style={[styles.rule, { marginBottom: spacing - RULE_HEIGHT / 2 }]}>
      <Text variant="caption" muted maxScale={LABEL_MAX_SCALE} style={{ width: gutter }}>
        {label}
      </Text>
      <View style={[styles.line, filledWith(border)]} />
    </View>
  );
});

interface Props {
  dayStart: Instant;
  blocks: Block[];
  scale: TimeScale;
}

export function Timeline({ dayStart, blocks, scale }: Props): ReactNode {
  const { t, clock } = useWords();
  const { danger } = usePalette();
  const gutter = LABEL_WIDTH * Math.min(useFontScale(), LABEL_MAX_SCALE);
  const screen = useWindowDimensions();
  const lane = screen.width - 2 * space.lg - gutter + GAP;
  const { hours, now, yOf, focusY } = scale;
  const placed = blocks.map((block): Placed => {
    const width = lane / block.columns;
    const top = yOf(block.from);
    return {
      block,
      top,
      height: Math.max(2, yOf(block.to) - top - GAP),
      left: gutter + block.column * width,
      width: width - GAP,
    };
  });
  const isAbove = ({ top, height }: Placed): boolean => top + height < focusY - space.xl;
  const isBelow = ({ top }: Placed): boolean => top > focusY + screen.height / 2;

  return (
    <View style={[styles.timeline, { height: yOf(hours[hours.length - 1]) }]}>
      {hours.map((hour) => (
        <HourRule
          key={hour - dayStart}
          label={now !== undefined && Math.abs(hour - now) < LABEL_CLEARANCE ? '' : clock(hour)}
          gutter={gutter}
          spacing={yOf(hours[0] + HOUR)}
        />
      ))}
      <LaterBlocks dayStart={dayStart} placed={placed.filter(isAbove)} />
      <Blocks placed={placed.filter((it) => !isAbove(it) && !isBelow(it))} />
      <LaterBlocks dayStart={dayStart} placed={placed.filter(isBelow)} />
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
}

const styles = StyleSheet.create({
  timeline: { margin: space.lg, marginVertical: space.xl },
  rule: {
    height: RULE_HEIGHT,
    marginTop: -RULE_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  now: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  line: { flex: 1, height: 1 },
  nowLine: { height: 1.5, opacity: 0.4 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
