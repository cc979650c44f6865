import type { Level } from '@/domain/appointment';
import { levelThatFits, minutesBetween } from '@/domain/late';
import type { NextStep } from '@/domain/nextStep';
import type { Plan } from '@/domain/plan';
import { useNow, useSettings } from '@/stores/hooks';

export interface LateStart {
  plan: Plan;
  minutesLeft: number;
  level?: Level;
}

/** Starting a minute or two after the alert is not being late. */
const GRACE_MINUTES = 3;

export function useLateStart(step: NextStep | undefined): LateStart | undefined {
  const { levelMinutes } = useSettings();
  const now = useNow();
  if (step?.phase !== 'getReady' || minutesBetween(step.plan.prepStartAt, now) < GRACE_MINUTES)
    return undefined;
  const minutesLeft = minutesBetween(now, step.plan.leaveAt);
  return { plan: step.plan, minutesLeft, level: levelThatFits(levelMinutes, minutesLeft) };
}
