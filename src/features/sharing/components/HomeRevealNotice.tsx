import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import type { Occurrence } from '@/domain/occurrences';
import type { Place } from '@/domain/place';
import { isAtHome } from '@/services/friends/sharing';
import { useSettings, useWords } from '@/stores/hooks';
import { useCompany } from '../hooks/useCompany';

interface Props {
  occurrence: Occurrence;
  place: Place | null;
}

/** For an owner who is about to move an appointment that has guests to their own home. */
export function HomeRevealNotice({ occurrence, place }: Props): ReactNode {
  const { t } = useWords();
  const { home } = useSettings();
  const hasGuests = useCompany(occurrence).companions.some(({ answer }) => answer !== 'declined');
  if (!hasGuests || !isAtHome(place, home) || isAtHome(occurrence.place, home)) return null;
  return (
    <Notice
      tone="warning"
      icon="home-alert"
      title={t('friends.share.home')}
      text={t('friends.share.homeText')}
    />
  );
}
