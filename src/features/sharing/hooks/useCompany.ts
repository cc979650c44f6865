import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Occurrence } from '@/domain/occurrences';
import type { Company } from '@/services/friends/rosters';
import { useCore, useNow } from '@/stores/hooks';

/** The others in an appointment, as last heard. What is near is live without being asked. */
export function useCompany(occurrence: Occurrence): Company {
  const { social, track } = useCore();
  const { companyAt } = useStore(social.rosters.store);
  const now = useNow();
  const uid = useStore(social.session, (session) => session.uid);
  const { id } = occurrence.appointment;
  useEffect(() => void (uid && track(social.rosters.load(id))), [social, track, uid, id]);
  return useMemo(() => companyAt(occurrence, now), [companyAt, occurrence, now]);
}
