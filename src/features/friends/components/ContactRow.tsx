import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Row } from '@/components/Row';
import { Avatar, useAction } from '@/features/account';
import type { Contact, FriendAction } from '@/services/friends/friends';
import { useCore, useWords } from '@/stores/hooks';
import { space } from '@/theme/tokens';

const OFFERED: Record<Contact['standing'], FriendAction[]> = {
  asking: ['decline', 'accept'],
  asked: ['cancel'],
  friend: [],
  blocked: ['unblock'],
};

interface Props {
  contact: Contact;
  onManage(contact: Contact): void;
}

export function ContactRow({ contact, onManage }: Props): ReactNode {
  const { friends } = useCore().social;
  const { t } = useWords();
  const { id, name, standing } = contact;
  // The list reuses a row for other people, so what is under way names who it is for.
  const act = useAction((step: Parameters<typeof friends.act>) => friends.act(...step));
  const underWay = act.input?.[1] === id ? act.input[0] : undefined;
  const isAsking = standing === 'asking';
  const buttons = OFFERED[standing].map((action) => (
    <Button
      key={action}
      compact
      kind={action === 'accept' ? 'primary' : 'secondary'}
      label={t(`friends.action.${action}`)}
      aria-label={t('friends.actionFor', { action: t(`friends.action.${action}`), name })}
      busy={underWay === action}
      disabled={!!underWay}
      onPress={() => act.run([action, id])}
      style={isAsking && styles.answer}
    />
  ));
  const menu = (isAsking || standing === 'friend') && (
    <View style={styles.menu}>
      <IconButton
        icon="dots-vertical"
        size={20}
        label={t('friends.actionFor', { action: t('friends.options'), name })}
        onPress={() => onManage(contact)}
      />
    </View>
  );

  return (
    <>
      <Row leading={<Avatar name={name} />} title={name} trailing={menu}>
        {!menu && buttons}
      </Row>
      {isAsking && <View style={styles.answers}>{buttons}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  menu: { marginHorizontal: -space.md },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingBottom: space.xs },
  answer: { flexGrow: 1 },
});
