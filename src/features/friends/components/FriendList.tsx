import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { useHasRoomForHero } from '@/components/Headers';
import { Skeleton } from '@/components/Loading';
import { useConnection } from '@/features/account';
import type { Contact } from '@/services/friends/friends';
import { useWords } from '@/stores/hooks';
import { space } from '@/theme/tokens';
import { useListItems } from '../hooks/useListItems';
import { AddFriendField } from './AddFriendField';
import { ConnectionNotice } from './ConnectionNotice';
import { FriendsHero } from './FriendsHero';
import { ListPiece } from './ListPiece';
import { ManageSheet } from './ManageSheet';

function NobodyYet(): ReactNode {
  const { t } = useWords();
  return useConnection() === 'closed' ? (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.inset}>
      {[1, 2, 3].map((row) => (
        <Skeleton key={row} height={52} />
      ))}
    </View>
  ) : (
    <EmptyState
      icon="account-multiple-outline"
      title={t('friends.empty')}
      text={t('friends.emptyText')}
    />
  );
}

export function FriendList(): ReactNode {
  const items = useListItems();
  const pinsHero = useHasRoomForHero();
  const [managed, setManaged] = useState<Contact>();
  return (
    <>
      <FlashList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <ListPiece item={item} onManage={setManaged} />}
        // A new request must push the list down, not appear out of sight above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <>
            {!pinsHero && <FriendsHero />}
            <View style={styles.inset}>
              <ConnectionNotice />
              <AddFriendField />
            </View>
          </>
        }
        ListEmptyComponent={NobodyYet}
      />
      {managed && <ManageSheet contact={managed} onClose={() => setManaged(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
});
