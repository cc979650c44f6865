import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Hero } from '@/components/Headers';
import { Text } from '@/components/Text';
import { useSession } from '@/features/account';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';
import { CodeCard } from './CodeCard';

export function FriendsHero(): ReactNode {
  const { t } = useWords();
  const { header } = usePalette();
  const { profile } = useSession();
  return (
    <Hero>
      <Text color={header.muted} maxScale={1.4} style={styles.quietLine}>
        {profile?.displayName ?? t('friends.tagline')}
      </Text>
      <Text variant="display" role="heading" color={header.text}>
        {t('common.tab.Friends')}
      </Text>
      {profile && <CodeCard friendCode={profile.friendCode} />}
    </Hero>
  );
}

const styles = StyleSheet.create({ quietLine: { marginTop: space.md } });
