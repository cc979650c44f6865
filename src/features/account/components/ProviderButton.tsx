import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import type { Provider } from '@/api/schemas/account';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Loading';
import { Press } from '@/components/Press';
import { Text } from '@/components/Text';
import { useWords } from '@/stores/hooks';
import { BRANDS } from '@/theme/brands';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';

function Mark({ provider, color }: { provider: Provider; color: string }): ReactNode {
  return provider === 'naver' ? (
    <Svg aria-hidden width={15} height={15} viewBox="0 0 30 30">
      <Polygon points="0,0 10,0 20,15 20,0 30,0 30,30 20,30 10,15 10,30 0,30" fill={color} />
    </Svg>
  ) : (
    <Icon name={provider === 'kakao' ? 'chat' : 'apple'} size={21} color={color} />
  );
}

interface Props {
  provider: Provider;
  busy: boolean;
  disabled: boolean;
  onPress(): void;
}

export function ProviderButton({ provider, busy, ...props }: Props): ReactNode {
  const { t } = useWords();
  const { dark, border } = usePalette();
  const { ground, ink, mark } = BRANDS[provider === 'apple' && dark ? 'appleOnDark' : provider];
  const borderColor = provider === 'naver' && !dark ? border : ground;
  return (
    <Press style={[styles.button, { backgroundColor: ground, borderColor }]} {...props}>
      {busy ? <Spinner color={ink} /> : <Mark provider={provider} color={mark} />}
      <Text variant="strong" color={ink} center style={styles.label}>
        {t(`account.signInWith.${provider}`)}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderWidth: 1.5,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
