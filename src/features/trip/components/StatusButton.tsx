import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import type { Plan } from '@/domain/plan';
import { stepFrom } from '@/domain/status';
import { useCore, useNow, useWords } from '@/stores/hooks';
import { useStatusOf } from '@/stores/planHooks';

/** The button turns into the next step, which a double tap must not take as well. */
const DOUBLE_TAP = 600;

export function StatusButton({ plan }: { plan: Plan }): ReactNode {
  const { statuses, track } = useCore();
  const { t } = useWords();
  const now = useNow();
  const status = useStatusOf()(plan);
  const pressedAt = useRef(-Infinity);
  const skipsPreparing = status === 'idle' && (plan.prepMinutes === 0 || now >= plan.leaveAt);
  const next = skipsPreparing ? 'moving' : stepFrom(status, 1);
  if (!next || next === 'idle' || now >= plan.occurrence.end) return null;
  return (
    <Button
      label={t(`common.statusAction.${next}`)}
      style={styles.button}
      onPress={() => {
        if (performance.now() - pressedAt.current < DOUBLE_TAP) return;
        pressedAt.current = performance.now();
        void track(statuses.advance(plan, next));
      }}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 2, flexShrink: 1 } });
