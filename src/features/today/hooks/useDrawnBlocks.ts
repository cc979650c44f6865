import { use } from 'react';
import { useStore } from 'zustand';
import { useSteps } from '@/components/calendar/useSteps';
import type { Instant } from '@/domain/time';
import { blocksAround, type Block } from '../layout';
import { ShownDayContext } from './useShownDay';

const FIRST_MARGIN = 3;
const BLOCKS_A_FRAME = 9;
/** A day with no more blocks than this is drawn whole without waiting for a scroll. */
const LIGHT_DAY = 18;

/** First the blocks in view, then a few on either side, and the rest once the day is scrolled. */
export function useDrawnBlocks(
  blocks: Block[],
  [from, to]: [Instant, Instant],
  isSettled: boolean,
): Block[] {
  const isScrolled = useStore(use(ShownDayContext), (shown) => isSettled && !!shown.isScrolled);
  const margin = useSteps<number>(FIRST_MARGIN, (current) => {
    const isWanted = isSettled && (isScrolled || blocks.length <= LIGHT_DAY);
    const isGrowing = isWanted && blocksAround(blocks, from, to, current).length < blocks.length;
    return isGrowing ? current + BLOCKS_A_FRAME : undefined;
  });
  return blocksAround(blocks, from, to, isSettled ? margin : 0);
}
