import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Icon } from '@/components/Icon';
import { Press } from '@/components/Press';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';
import { useShownDay } from '../hooks/useShownDay';

const PlusButton = memo(function PlusButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useWords();
  const { accent } = usePalette();
  return (
    <Press
      aria-label={t('common.addAppointment')}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: accent.solid, boxShadow: `0 6px 18px ${accent.solid}59` },
      ]}
    >
      <Icon name="plus" size={30} color={accent.onSolid} />
    </Press>
  );
});

export function AddButton(): ReactNode {
  const { navigate } = useNavigation();
  const { day } = useShownDay();
  return <PlusButton onPress={useLatestCallback(() => navigate('Editor', { day }))} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
  },
});
