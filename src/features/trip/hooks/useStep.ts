import { stepOf, type NextStep } from '@/domain/nextStep';
import type { Plan } from '@/domain/plan';
import { useNow } from '@/stores/hooks';
import { useStatusOf } from '@/stores/planHooks';

/** Where the user stands on one trip. Nothing once it is behind them. */
export function useStep(plan: Plan | undefined): NextStep | undefined {
  const statusOf = useStatusOf();
  const now = useNow();
  return plan && stepOf(plan, statusOf(plan), now);
}
