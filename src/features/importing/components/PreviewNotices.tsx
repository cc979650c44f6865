import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { MAX_TITLE } from '@/domain/appointment';
import type { Batch } from '@/domain/importing/source';
import { clipText } from '@/domain/importing/text';
import { useWords } from '@/stores/hooks';

const BROKEN_NAMED = 5;

/** What an import leaves out, and why. */
export function PreviewNotices({ batch: { allDay, past, broken } }: { batch: Batch }): ReactNode {
  const { t } = useWords();
  const faults = broken.slice(0, BROKEN_NAMED).map(({ title, fault }): string =>
    t(`importing.fault.${fault}`, {
      title: clipText(title, MAX_TITLE) || t('importing.untitled'),
    }),
  );
  if (broken.length > BROKEN_NAMED)
    faults.push(t('importing.preview.brokenMore', { count: broken.length - BROKEN_NAMED }));
  const leftOut = [
    allDay > 0 && t('importing.preview.allDay', { count: allDay }),
    past > 0 && t('importing.preview.past', { count: past }),
  ].filter(Boolean);

  return (
    <>
      {broken.length > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={t('importing.preview.broken', { count: broken.length })}
          text={faults.join('\n')}
        />
      )}
      {leftOut.length > 0 && <Notice icon="information-outline" text={leftOut.join('\n')} />}
    </>
  );
}
