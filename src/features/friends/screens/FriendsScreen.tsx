import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { NameForm, useSession } from '@/features/account';
import type { TabProps } from '@/navigation/routes';
import { useCore, useWords } from '@/stores/hooks';
import { FriendList } from '../components/FriendList';
import { FriendsHero } from '../components/FriendsHero';
import { LinkedCodeSheet } from '../components/LinkedCodeSheet';

export function FriendsScreen({ navigation, route }: TabProps<'Friends'>): ReactNode {
  const { available } = useCore().social;
  const { t } = useWords();
  const { profile } = useSession();
  const linked = route.params?.code;

  if (available && profile) {
    return (
      <Screen hero={<FriendsHero />} scroll={false}>
        <FriendList />
        {!!linked && (
          <LinkedCodeSheet
            linked={linked}
            onClose={() => navigation.setParams({ code: undefined })}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen hero={<FriendsHero />}>
      {available ? (
        <Card title={t('account.name.ask')}>
          <Text muted>{t('account.name.why')}</Text>
          <NameForm />
        </Card>
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title={t('friends.unavailable')}
          text={t('friends.unavailableText')}
        />
      )}
    </Screen>
  );
}
