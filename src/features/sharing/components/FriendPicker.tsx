import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { getChoseong } from 'es-hangul';
import { useState, type ReactNode } from 'react';
import { MAX_GUESTS } from '@/api/schemas/social';
import { Button } from '@/components/Button';
import { Field, FieldError } from '@/components/Field';
import { Text } from '@/components/Text';
import type { Occurrence } from '@/domain/occurrences';
import { useAction } from '@/features/account';
import type { Contact } from '@/services/friends/friends';
import { useCore, useToast, useWords } from '@/stores/hooks';
import { useCompany } from '../hooks/useCompany';
import { FriendOption } from './FriendOption';

/** A shorter list is quicker to scan than to search. */
const SEARCH_FROM = 9;

interface Props {
  occurrence: Occurrence;
  friends: Contact[];
  onSent(): void;
}

export function FriendPicker({ occurrence, friends, onSent }: Props): ReactNode {
  const { sharing } = useCore().social;
  const { t } = useWords();
  const toast = useToast();
  const [search, setSearch] = useState('');
  const [ticked, setTicked] = useState<Record<string, boolean>>({});
  const guests = useCompany(occurrence).companions.filter(({ answer }) => answer !== 'declined');
  const isGuest = (id: string): boolean => guests.some((guest) => guest.id === id);
  const picked = friends.map(({ id }) => id).filter((id) => ticked[id] && !isGuest(id));
  const isOverFull = guests.length + picked.length > MAX_GUESTS;
  const wanted = search.trim().toLowerCase();

  const send = useAction(async () => {
    await sharing.invite(occurrence.appointment.id, picked);
    toast({ text: t('friends.share.sent') });
    onSent();
  }, 'inline');

  return (
    <>
      {friends.length >= SEARCH_FROM && (
        <Field
          icon="magnify"
          label={t('friends.share.search')}
          placeholder={t('friends.share.search')}
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
          returnKeyType="search"
        />
      )}
      <BottomSheetFlatList
        data={friends.filter(
          ({ name }) => name.toLowerCase().includes(wanted) || getChoseong(name).includes(wanted),
        )}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Text muted>{t('friends.share.noMatch')}</Text>}
        renderItem={({ item: { id, name } }: { item: Contact }) => (
          <FriendOption
            name={name}
            isInvited={isGuest(id)}
            isPicked={!!ticked[id]}
            onToggle={() => setTicked((before) => ({ ...before, [id]: !before[id] }))}
          />
        )}
      />
      <FieldError
        message={isOverFull ? t('friends.share.full', { max: MAX_GUESTS }) : send.problem}
      />
      <Button
        label={
          picked.length > 0
            ? t('friends.share.sendTo', { count: picked.length })
            : t('friends.share.send')
        }
        disabled={picked.length === 0 || isOverFull}
        busy={send.busy}
        onPress={send.run}
      />
    </>
  );
}
