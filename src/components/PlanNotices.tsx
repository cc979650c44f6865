import type { ReactNode } from 'react';
import { minutesBetween } from '@/domain/late';
import type { Plan } from '@/domain/plan';
import type { Words } from '@/i18n/words';
import { useCore, useWords } from '@/stores/hooks';
import { Notice } from './Notice';

export function conflictText({ conflict, leaveAt }: Plan, words: Words): string | undefined {
  return (
    conflict &&
    words.t('common.conflictText', {
      time: words.clock(leaveAt),
      overlap: words.duration(minutesBetween(leaveAt, conflict.end)),
      title: conflict.title,
    })
  );
}

export function ConflictNotice({ plan }: { plan: Plan }): ReactNode {
  const words = useWords();
  const text = conflictText(plan, words);
  return text ? (
    <Notice tone="danger" icon="alert" title={words.t('common.conflict')} text={text} />
  ) : null;
}

/** Tells the user where the data could not give a proper route. */
export function CaveatNotice({ plan }: { plan: Plan }): ReactNode {
  const { t } = useWords();
  const caveat = plan.source === 'outOfReach' ? 'noRoad' : plan.route?.caveat;
  return caveat && <Notice tone="warning" icon="information" text={t(`common.caveat.${caveat}`)} />;
}

/** "From there, or from home?" One answer serves a whole series. */
export function OriginQuestion({ plan }: { plan: Plan }): ReactNode {
  const { appointments, track } = useCore();
  const { t, clock, name } = useWords();
  const { occurrence, previous } = plan;
  if (!previous) return null;
  return (
    <Notice
      tone="accent"
      icon="map-marker-question"
      title={t('common.originQuestion')}
      text={t('common.originQuestionText', {
        place: name(previous.place),
        end: clock(previous.end),
        title: occurrence.title,
        start: clock(occurrence.start),
      })}
      actions={(['previous', 'home'] as const).map((startFrom) => ({
        label: t(`common.startFrom.${startFrom}`),
        onPress: () => track(appointments.choose(occurrence, { startFrom }, 'all')),
      }))}
    />
  );
}
