import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { byStart, type Occurrence } from '@/domain/occurrences';
import { nextOccurrence } from '@/services/friends/sharing';
import { useCore, useNow } from '@/stores/hooks';

/** The next date of each unanswered invitation, soonest first. */
export function useInvitations(): Occurrence[] {
  const now = useNow();
  const pending = useStore(
    useCore().appointments.table.store,
    useShallow(({ values }) =>
      values.filter((it) => it.invite?.state === 'pending' && !it.deleted),
    ),
  );
  return useMemo(
    () => pending.flatMap((appointment) => nextOccurrence(appointment, now) ?? []).sort(byStart),
    [pending, now],
  );
}
