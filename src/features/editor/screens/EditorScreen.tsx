import { useState, type ReactNode } from 'react';
import { blankDraft, draftOf } from '@/domain/draft';
import type { StackProps } from '@/navigation/routes';
import { useNow, useSettings, useToday, useWords } from '@/stores/hooks';
import { usePlan } from '@/stores/planHooks';
import { EditorForm } from '../components/EditorForm';

export function EditorScreen({ route: { params }, navigation }: StackProps<'Editor'>): ReactNode {
  const settings = useSettings();
  const { zone } = useWords();
  const now = useNow();
  const today = useToday();
  // Edits are measured against the appointment as it was when the editor opened.
  const [editing] = useState(
    usePlan('occurrenceId' in params ? params.occurrenceId : '')?.occurrence,
  );
  const [initial] = useState(() =>
    editing
      ? draftOf(editing)
      : blankDraft('day' in params ? params.day : today, settings, now, zone),
  );
  return <EditorForm initial={initial} editing={editing} navigation={navigation} />;
}
