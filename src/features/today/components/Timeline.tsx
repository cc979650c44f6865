import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useHasRoomForHero } from '@/components/Headers';
import { HOUR, type Instant } from '@/domain/time';
import { useAnswersTogether } from '@/stores/planHooks';
import { space } from '@/theme/tokens';
import { useDrawnBlocks } from '../hooks/useDrawnBlocks';
import type { TimeScale } from '../hooks/useTimeScale';
import type { Block } from '../layout';
import type { BlockProps } from './blockProps';
import { HourRules, NowLine, useGutter } from './HourRules';
import { PlacedBlock } from './PlacedBlock';

const GAP = 3;
/** A pinned header and the tab bar take at least this much of the screen's height. */
const LEAST_CHROME = 360;

/** Asks the server about trips beyond the alert window. */
function MissingAnswers({ blocks }: { blocks: Block[] }): null {
  useAnswersTogether(blocks.map(({ plan }) => plan.trip));
  return null;
}

interface Props {
  blocks: Block[];
  scale: TimeScale;
  isSettled: boolean;
  isPast: boolean;
}

export const Timeline = memo(function Timeline({
  blocks,
  scale,
  isSettled,
  isPast,
}: Props): ReactNode {
  const gutter = useGutter();
  const screen = useWindowDimensions();
  const { hours, now, yOf, timeAt, focusY } = scale;
  const viewHeight = screen.height - (useHasRoomForHero() ? LEAST_CHROME : 0);
  const inView: [Instant, Instant] = [timeAt(focusY - space.xl), timeAt(focusY + viewHeight)];
  const drawn = useDrawnBlocks(blocks, inView, isSettled);
  const moments = [...inView, ...drawn.flatMap(({ from, to }) => [from, to])];
  const isRuled = (hour: Instant): boolean =>
    (isSettled && drawn.length === blocks.length) ||
    (hour > Math.min(...moments) - HOUR / 4 && hour < Math.max(...moments) + HOUR / 4);

  const lane = screen.width - 2 * space.lg - gutter + GAP;
  const frameOf = ({ from, to, column, columns }: Block): BlockProps['frame'] => ({
    top: yOf(from),
    height: Math.max(2, yOf(to) - yOf(from) - GAP),
    left: gutter + (column * lane) / columns,
    width: lane / columns - GAP,
  });

  return (
    <View style={[styles.timeline, { height: yOf(hours[hours.length - 1]) }]}>
      <HourRules hours={hours.filter(isRuled)} scale={scale} />
      {drawn.map((block) => (
        <PlacedBlock
          key={block.kind + block.plan.occurrence.id}
          kind={block.kind}
          plan={block.plan}
          frame={frameOf(block)}
        />
      ))}
      {now !== undefined && <NowLine now={now} top={yOf(now)} />}
      {isSettled && !isPast && <MissingAnswers blocks={drawn} />}
    </View>
  );
});

const styles = StyleSheet.create({ timeline: { margin: space.lg, marginVertical: space.xl } });
