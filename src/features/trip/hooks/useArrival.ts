import { useStore } from 'zustand';
import { departureNow, leavingAt, type Departure } from '@/domain/late';
import type { NextStep } from '@/domain/nextStep';
import { useCore, useNow } from '@/stores/hooks';
import { useAnswersFor, useProgress } from '@/stores/planHooks';

/** Once it is time to go: the trip from this minute, or from the minute the user left. */
export function useArrival(step: NextStep | undefined): Departure | undefined {
  const answers = useStore(useCore().routes.answers);
  const now = useNow();
  const progress = useProgress(step?.plan.occurrence.id);
  const plan = step?.phase === 'leave' || step?.phase === 'moving' ? step.plan : undefined;
  const leftAt =
    step?.phase === 'moving' && progress ? (progress.reachedAt.moving ?? progress.statusAt) : now;
  useAnswersFor([plan && leavingAt(plan, leftAt)]);
  return plan && departureNow(plan, answers, leftAt);
}
