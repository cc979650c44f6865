import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Press';
import { Text } from '@/components/Text';
import { Avatar } from '@/features/account';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';

export const OPTION_HEIGHT = 56;

interface Props {
  name: string;
  isInvited: boolean;
  isPicked: boolean;
  onToggle(): void;
}

export function FriendOption({ name, isInvited, isPicked, onToggle }: Props): ReactNode {
  const { t } = useWords();
  const { accent, muted } = usePalette();
  return (
    <Tap
      role="checkbox"
      aria-checked={isInvited || isPicked}
      disabled={isInvited}
      onPress={onToggle}
      style={styles.option}
    >
      <Avatar name={name} />
      <View style={styles.name}>
        <Text variant="strong">{name}</Text>
        {isInvited && <Text variant="caption">{t('friends.share.invited')}</Text>}
      </View>
      <Icon
        name={isInvited || isPicked ? 'check-circle' : 'circle-outline'}
        size={26}
        color={isPicked ? accent.solid : muted}
      />
    </Tap>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: OPTION_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1, paddingVertical: space.xs },
});
