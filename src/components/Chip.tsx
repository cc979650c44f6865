import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Status } from '@/domain/status';
import type { ToneName } from '@/theme/palette';
import { filledWith } from '@/theme/sharedStyle';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const STATUS_TONES: Record<Status, ToneName> = {
  idle: 'neutral',
  preparing: 'warning',
  moving: 'accent',
  arrived: 'success',
};

interface Props {
  label: string;
  icon?: IconName;
  tone?: ToneName;
}

export function Chip({ label, icon, tone = 'neutral' }: Props): ReactNode {
  const { soft, text } = usePalette()[tone];
  return (
    <View style={[styles.chip, filledWith(soft)]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="small" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
  label: { flexShrink: 1 },
});
