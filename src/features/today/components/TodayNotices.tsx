import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '@/components/Notice';
import { OriginQuestion } from '@/components/PlanNotices';
import { useWaitingThisWeek, WaitingNotice } from '@/features/importing';
import { PaceProposal, usePace } from '@/features/pace';
import { LateStartNotice, useLateStart } from '@/features/trip';
import { useCore, useNow, useOnline, useWords } from '@/stores/hooks';
import { useNextStep, useDeferredInputs } from '@/stores/planHooks';
import { space } from '@/theme/tokens';
import { useDayPlans } from '../hooks/useDayPlans';
import { useShownDay } from '../hooks/useShownDay';

/** The one most useful thing to say, so that Today stays calm. */
function useHint(): ReactNode {
  const plans = useDayPlans(useDeferredInputs(), useShownDay().day);
  const { t } = useWords();
  const { db } = useCore();
  const damaged = useStore(db.state, (state) => state.damaged);
  const now = useNow();
  const online = useOnline();
  const step = useNextStep() ?? undefined;
  const lateStart = useLateStart(step);
  const { proposal } = usePace();
  const waiting = useWaitingThisWeek();
  const undecided = plans.find(
    ({ longGap, occurrence }) => longGap && !occurrence.choices.startFrom && occurrence.start > now,
  );

  if (damaged > 0) {
    const actions = [
      { label: t('common.close'), onPress: () => db.state.setState({ damaged: 0 }) },
    ];
    return (
      <Notice
        tone="danger"
        icon="database-alert"
        text={t('common.storage.damaged', { count: damaged })}
        actions={actions}
      />
    );
  }
  if (lateStart) return <LateStartNotice {...lateStart} />;
  if (undecided) return <OriginQuestion plan={undecided} />;
  if (!online) return <Notice icon="cloud-off-outline" text={t('today.offline')} />;
  if (step && step.phase !== 'waiting') return null;
  if (waiting > 0) return <WaitingNotice />;
  return proposal && <PaceProposal proposal={proposal} />;
}

export function TodayNotices(): ReactNode {
  const { t } = useWords();
  const { permissions, track } = useCore();
  const alertsAreOff = useStore(
    permissions.granted,
    ({ notifications }) => notifications === false,
  );
  const hint = useHint();
  if (!alertsAreOff && !hint) return null;
  return (
    <View style={styles.notices}>
      {alertsAreOff && (
        <Notice
          tone="warning"
          icon="bell-off"
          title={t('today.alertsOff')}
          text={t('today.alertsOffText')}
          actions={[
            { label: t('today.turnOn'), onPress: () => track(permissions.fix('notifications')) },
          ]}
        />
      )}
      {hint}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
