import { useRef, useState, type ReactNode } from 'react';
import { IconButton } from '@/components/Button';
import type { Occurrence } from '@/domain/occurrences';
import { scopesFor, type Scope } from '@/domain/seriesEdits';
import { ScopeSheet } from '@/features/editor';
import { useCore, useToast, useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';

/** Deleting asks no question, because it can be undone. */
export function DeleteButton({
  occurrence,
  onDeleted,
}: {
  occurrence: Occurrence;
  onDeleted(): void;
}): ReactNode {
  const { appointments, track } = useCore();
  const { t } = useWords();
  const { header } = usePalette();
  const toast = useToast();
  const [isChoosing, setChoosing] = useState(false);
  const isDeleting = useRef(false);
  const scopes = scopesFor(occurrence);

  async function remove(scope: Scope): Promise<void> {
    const undo = await appointments.remove(occurrence, scope);
    onDeleted();
    toast({
      text: t('detail.deleted'),
      action: { label: t('common.undo'), onPress: () => void track(undo()) },
    });
  }

  async function removeOnce(scope: Scope): Promise<void> {
    if (isDeleting.current) return;
    isDeleting.current = true;
    setChoosing(false);
    isDeleting.current = await track(remove(scope));
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color={header.text}
        label={t('detail.delete')}
        onPress={() => (scopes.length > 1 ? setChoosing(true) : removeOnce('all'))}
      />
      {isChoosing && (
        <ScopeSheet
          title={t('detail.whichToDelete')}
          scopes={scopes}
          onChoose={removeOnce}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
