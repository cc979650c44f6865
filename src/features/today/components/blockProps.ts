import type { Plan } from '@/domain/plan';

export interface BlockProps {
  plan: Plan;
  frame: { top: number; left: number; width: number; height: number };
  onPress(): void;
}
