import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Status } from '@/domain/status';
import type { ToneName } from '@/theme/palette';
import { filledWith } from '@/theme/sharedStyle';
import { useFontScale, usePalette } from '@/theme/ThemeProvider';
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
  /** Keeps it to one line of at most this width, in which its text grows less. */
  maxWidth?: number;
}

export function Chip({ label, icon, tone = 'neutral', maxWidth }: Props): ReactNode {
  const { soft, text } = usePalette()[tone];
  const scale = Math.min(useFontScale(), maxWidth ? 1.25 : Infinity);
  return (
    <View style={[styles.chip, filledWith(soft), !!maxWidth && { maxWidth }]}>
      {icon && <Icon name={icon} size={7 + 7 * scale} color={text} />}
      <Text
        variant="small"
        color={text}
        maxScale={scale}
        numberOfLines={maxWidth ? 1 : undefined}
        style={styles.label}
      >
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
