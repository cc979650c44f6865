import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ImportRefusal, MAX_FILE_MEGABYTES, MAX_IMPORTED_EVENTS } from '@/domain/importing/limits';
import { useCore, useWords } from '@/stores/hooks';

interface Props {
  error: unknown;
  /** What to offer, unless the cure is in the phone's settings. */
  remedy: { label: string; onPress(): unknown };
}

export function Problem({ error, remedy }: Props): ReactNode {
  const { t } = useWords();
  const { platform, report, track } = useCore();
  const reason = error instanceof ImportRefusal ? error.reason : 'unreadable';
  useEffect(() => {
    if (reason === 'unreadable') report(error);
  }, [error, reason, report]);

  return (
    <EmptyState
      tone="warning"
      icon={reason === 'denied' ? 'calendar-lock' : 'calendar-alert'}
      title={t(`importing.problem.${reason}.title`)}
      text={t(`importing.problem.${reason}.text`, {
        megabytes: MAX_FILE_MEGABYTES,
        events: MAX_IMPORTED_EVENTS,
      })}
    >
      {reason === 'denied' ? (
        <Button
          label={t('importing.openSettings')}
          onPress={() => track(platform.linking.openSettings())}
        />
      ) : (
        <Button {...remedy} />
      )}
    </EmptyState>
  );
}
