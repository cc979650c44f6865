import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import type { Occurrence } from '@/domain/occurrences';
import { ConfirmSheet } from '@/features/account';
import { useCore, useToast, useToday, useWords } from '@/stores/hooks';
import { space } from '@/theme/tokens';
import { lastSeenChip } from '../chips';
import { useCompany } from '../hooks/useCompany';
import { CompanionRow } from './CompanionRow';

interface Props {
  occurrence: Occurrence;
  /** Offers the owner to invite more. */
  onInvite?(): void;
  /** Offers a guest to leave, and is called when they have. */
  onLeft?(): void;
}

export function Participants({ occurrence, onInvite, onLeft }: Props): ReactNode {
  const { rosters, sharing } = useCore().social;
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const toast = useToast();
  const { companions, lastSeenAt } = useCompany(occurrence);
  const [isLeaving, setLeaving] = useState(false);
  const { id, invite, event } = occurrence.appointment;
  useEffect(() => rosters.watch(id), [rosters, id]);
  if (companions.length === 0) return null;

  async function leave(): Promise<void> {
    await sharing.leave(id);
    toast({ text: t('friends.people.left') });
    onLeft?.();
  }

  return (
    <Card
      list
      title={t('friends.people.title')}
      accessory={!!lastSeenAt && <Chip {...lastSeenChip(lastSeenAt, today, words)} />}
    >
      {companions.map((companion) => (
        <CompanionRow key={companion.id} companion={companion} occurrence={occurrence} />
      ))}
      {(invite ? onLeft : onInvite) && (
        <Button
          compact
          kind="secondary"
          icon={invite ? 'exit-to-app' : 'account-plus-outline'}
          label={t(invite ? 'friends.people.leave' : 'friends.people.invite')}
          onPress={() => (invite ? setLeaving(true) : onInvite?.())}
          style={styles.action}
        />
      )}
      {isLeaving && (
        <ConfirmSheet
          title={t(event.repeat ? 'friends.people.leaveSeriesTitle' : 'friends.people.leaveTitle')}
          text={t('friends.people.leaveText')}
          choices={[{ label: t('friends.people.leave'), run: leave }]}
          onClose={() => setLeaving(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { marginVertical: space.sm } });
