import type { ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { ConfirmSheet } from '@/features/account';
import { formatFriendCode, friendCodeIn } from '@/services/friends/links';
import { useToast, useWords } from '@/stores/hooks';
import { useAddFriend } from '../hooks/useAddFriend';

/** Any page can open a link, so one never sends the user's name anywhere without asking. */
export function LinkedCodeSheet({
  linked,
  onClose,
}: {
  linked: string;
  onClose(): void;
}): ReactNode {
  const { t } = useWords();
  const toast = useToast();
  const addFriend = useAddFriend();
  const code = friendCodeIn(linked);
  if (!code) {
    return (
      <Sheet
        title={t('friends.add.button')}
        text={t('friends.add.unknownCode')}
        onClose={onClose}
      />
    );
  }
  const run = async (): Promise<void> => {
    toast({ text: (await addFriend(code)).text });
    onClose();
  };
  return (
    <ConfirmSheet
      title={t('friends.add.linked')}
      text={t('friends.add.linkedText', { code: formatFriendCode(code) })}
      choices={[{ label: t('friends.add.button'), kind: 'primary', run }]}
      onClose={onClose}
    />
  );
}
