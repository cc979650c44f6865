import type { Plan } from '@/domain/plan';

/** Under this width, at normal text size, a block has room for little more than a mark. */
export const NARROW = 110;

export interface BlockProps {
  plan: Plan;
  frame: { top: number; left: number; width: number; height: number };
  onPress(): void;
}
