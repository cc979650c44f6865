import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Tiles } from '@/components/choices/Tiles';
import { STATUS_ICONS } from '@/components/Icon';
import type { Plan } from '@/domain/plan';
import { hasReached, STATUSES, stepFrom } from '@/domain/status';
import { useCore, useNow, useWords } from '@/stores/hooks';
import { useStatusOf } from '@/stores/planHooks';

/** Any step ahead can be chosen, and one step back. */
export function StatusCard({ plan }: { plan: Plan }): ReactNode {
  const { statuses, track } = useCore();
  const { t } = useWords();
  const now = useNow();
  const status = useStatusOf()(plan);
  if (now >= plan.occurrence.end) return null;
  const before = stepFrom(status, -1);
  return (
    <Card title={t('detail.status')}>
      <Tiles
        label={t('detail.status')}
        value={status}
        onChange={(chosen) =>
          track(
            chosen === before ? statuses.stepBack(plan, status) : statuses.advance(plan, chosen),
          )
        }
        tiles={STATUSES.map((value) => ({
          value,
          icon: STATUS_ICONS[value],
          label: t(`common.status.${value}`),
          disabled: !hasReached(value, before ?? status),
        }))}
      />
    </Card>
  );
}
