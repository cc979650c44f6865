import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/features/account';
import type { Contact, FriendAction } from '@/services/friends/friends';
import { useCore, useWords } from '@/stores/hooks';

export function ManageSheet({
  contact,
  onClose,
}: {
  contact: Contact;
  onClose(): void;
}): ReactNode {
  const { friends } = useCore().social;
  const { t } = useWords();
  const isFriend = contact.standing === 'friend';
  const actions: FriendAction[] = isFriend ? ['remove', 'block'] : ['block'];
  return (
    <ConfirmSheet
      title={contact.name}
      text={t(isFriend ? 'friends.manageFriend' : 'friends.manageRequest')}
      choices={actions.map((action) => ({
        label: t(`friends.action.${action}`),
        run: () => friends.act(action, contact.id).then(onClose),
      }))}
      onClose={onClose}
    />
  );
}
