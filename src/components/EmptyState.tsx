import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  tone?: ToneName;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, tone = 'accent', children }: Props): ReactNode {
  const colors = usePalette()[tone];
  return (
    <View style={styles.empty}>
      <View style={[styles.badge, { backgroundColor: colors.soft }]}>
        <Icon name={icon} size={32} color={colors.text} />
      </View>
      <Text variant="heading" center>
        {title}
      </Text>
      <Text muted center style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
  },
  badge: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.lg,
  },
  text: { maxWidth: 320, marginBottom: space.sm },
});
