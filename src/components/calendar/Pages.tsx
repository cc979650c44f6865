import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '@/domain/time';
import { useSteps } from './useSteps';

export interface PageState {
  isShown: boolean;
  /** Follows `isShown` a frame later, for work that must not hold up the turn. */
  isSettled: boolean;
}

interface Props {
  shown: Day;
  /** The pages that are one tap away, likeliest first. */
  near: Day[];
  /** While this stays the same, turning to a near page draws only what reads `state`. */
  draw(page: Day, state: PageState): ReactNode;
}

const Page = memo(function Page({
  page,
  draw,
  ...state
}: Pick<Props, 'draw'> & PageState & { page: Day }): ReactNode {
  const outOfTabOrder = { inert: !state.isSettled };
  return (
    <View
      collapsable={false}
      aria-hidden={!state.isShown}
      style={[styles.page, !state.isShown && styles.hidden]}
      {...outOfTabOrder}
    >
      {draw(page, state)}
    </View>
  );
});

interface Progress {
  settled?: Day;
  drawn: Day[];
}

function nextProgress({ settled, drawn }: Progress, shown: Day, near: Day[]): Progress | undefined {
  const kept = drawn.filter((page) => page === shown || near.includes(page));
  const added = settled === shown ? near.find((page) => !drawn.includes(page)) : shown;
  if (added) return { settled: shown, drawn: [...new Set([...kept, added])] };
  return kept.length < drawn.length ? { settled, drawn: kept } : undefined;
}

/** Shows one day or month. While its screen is in front, it draws one neighbour a frame, out of sight. */
export function Pages({ shown, near, draw }: Props): ReactNode {
  const isFocused = useIsFocused();
  const { settled, drawn } = useSteps<Progress>({ drawn: [] }, (progress) =>
    nextProgress(progress, shown, isFocused ? near : []),
  );
  return (
    <View style={styles.stack}>
      {[...new Set([...drawn, shown])].sort().map((page) => (
        <Page
          key={page}
          page={page}
          draw={draw}
          isShown={page === shown}
          isSettled={page === settled}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, flexDirection: 'row' },
  // All in one place, so that a turn moves none of them.
  page: { width: '100%', marginRight: '-100%', overflow: 'hidden' },
  hidden: { height: 0 },
});
