import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import type { Proposal } from '@/domain/pace';
import { useCore, useSettings, useWords } from '@/stores/hooks';

export function PaceProposal({ proposal }: { proposal: Proposal }): ReactNode {
  const { pace, track } = useCore();
  const { t } = useWords();
  const { minutes, level } = proposal;
  const current = useSettings().levelMinutes[level];
  return (
    <Notice
      tone="accent"
      icon="timer-check-outline"
      title={t('pace.proposal', { level: t(`common.level.${level}`), minutes })}
      text={t('pace.proposalText', { minutes: current })}
      actions={[
        {
          label: t('pace.keep', { minutes: current }),
          onPress: () => track(pace.decline(proposal)),
        },
        { label: t('pace.use', { minutes }), onPress: () => track(pace.accept(proposal)) },
      ]}
    />
  );
}
