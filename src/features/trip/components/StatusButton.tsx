import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import type { Plan } from '@/domain/plan';
import { stepFrom, type Status } from '@/domain/status';
import { HOUR, MINUTE } from '@/domain/time';
import { useCore, useNow, useWords } from '@/stores/hooks';
import { useStatusOf } from '@/stores/planHooks';

/** Any sooner, a tap would be a slip, and would cancel that day's alert. */
const OFFERED_FROM = 12 * HOUR;
/** With less than this left, there is no getting ready to start. */
const AT_THE_DOOR = 5 * MINUTE;

/** The status that the button offers, if it offers one. */
export function useNextStatus(plan: Plan): Exclude<Status, 'idle'> | undefined {
  const now = useNow();
  const status = useStatusOf()(plan);
  const skipsPreparing =
    status === 'idle' && (plan.prepMinutes === 0 || now > plan.leaveAt - AT_THE_DOOR);
  const next = skipsPreparing ? 'moving' : stepFrom(status, 1);
  const isNear = now >= plan.prepStartAt - OFFERED_FROM && now < plan.occurrence.end;
  return isNear && next !== 'idle' ? next : undefined;
}

export function StatusButton({ plan }: { plan: Plan }): ReactNode {
  const { statuses, track } = useCore();
  const { t } = useWords();
  const next = useNextStatus(plan);
  if (!next) return null;
  return (
    <Button
      // Each step is a new control, so that a double tap takes only one.
      key={next}
      label={t(`common.statusAction.${next}`)}
      style={styles.button}
      onPress={() => track(statuses.advance(plan, next))}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 2, flexBasis: 160, paddingHorizontal: 8 } });
