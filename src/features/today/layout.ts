import type { Plan } from '@/domain/plan';
import { MINUTE, type Instant } from '@/domain/time';

export interface Block {
  kind: 'prep' | 'travel' | 'appointment';
  plan: Plan;
  from: Instant;
  to: Instant;
  column: number;
  columns: number;
}

/** A shorter appointment would be too small to read or tap. */
const SHORTEST_APPOINTMENT = 28 * MINUTE;

function blocksOf(plan: Plan, dayStart: Instant, dayEnd: Instant): Block[] {
  const { start, end } = plan.occurrence;
  const spans: [Block['kind'], Instant, Instant][] = [
    ['prep', plan.prepStartAt, plan.leaveAt],
    ['travel', plan.leaveAt, plan.leaveAt + plan.travelMinutes * MINUTE],
    ['appointment', start, end],
  ];
  return spans.flatMap(([kind, spanStart, spanEnd]) => {
    const from = Math.max(spanStart, dayStart);
    const to = Math.min(spanEnd, dayEnd);
    if (to <= from) return [];
    const shortest = kind === 'appointment' ? SHORTEST_APPOINTMENT : 0;
    return {
      kind,
      plan,
      from,
      to: Math.max(to, from + shortest),
      column: 0,
      columns: 1,
    };
  });
}

/** One day's blocks in order of time. Those that overlap stand side by side. */
export function layOutDay(plans: Plan[], dayStart: Instant, dayEnd: Instant): Block[] {
  const blocks = plans
    .flatMap((plan) => blocksOf(plan, dayStart, dayEnd))
    .sort((a, b) => a.from - b.from);
  let cluster: Block[] = [];
  let columnEnds: Instant[] = [];
  for (const block of blocks) {
    if (columnEnds.every((end) => end <= block.from)) [cluster, columnEnds] = [[], []];
    // A trip stays in one column where it can, so that it reads from top to bottom.
    const own = cluster.findLast(({ plan }) => plan === block.plan)?.column;
    const free =
      own !== undefined && columnEnds[own] <= block.from
        ? own
        : columnEnds.findIndex((end) => end <= block.from);
    block.column = free === -1 ? columnEnds.length : free;
    columnEnds[block.column] = block.to;
    cluster.push(block);
    for (const member of cluster) member.columns = columnEnds.length;
  }
  return blocks;
}

/** The blocks that overlap a span, and up to `margin` more on each side of it. */
export function blocksAround(blocks: Block[], from: Instant, to: Instant, margin: number): Block[] {
  const earlier = blocks.filter((block) => block.to < from).sort((a, b) => b.to - a.to);
  const later = blocks.filter((block) => block.from > to);
  const leftOut = new Set([...earlier.slice(margin), ...later.slice(margin)]);
  return blocks.filter((block) => !leftOut.has(block));
}
