import { memo, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space, TARGET } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Loading';
import { Press, Tap } from './Press';
import { Text } from './Text';

interface Props {
  label: string;
  onPress(): unknown;
  kind?: 'primary' | 'soft' | 'secondary' | 'plain' | 'danger';
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...props
}: Props): ReactNode {
  const { accent, danger, sunken, text } = usePalette();
  const [backgroundColor, color] = {
    primary: [accent.solid, accent.onSolid],
    soft: [accent.soft, accent.text],
    secondary: [sunken, text],
    plain: ['transparent', accent.text],
    danger: [danger.soft, danger.text],
  }[kind];
  return (
    <Press
      disabled={disabled || busy}
      style={[styles.button, compact && styles.compact, { backgroundColor }, style]}
      {...props}
    >
      {busy ? <Spinner color={color} /> : icon && <Icon name={icon} size={19} color={color} />}
      <Text
        variant={compact ? 'label' : 'strong'}
        color={color}
        center
        maxScale={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Press>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  color?: string;
  size?: number;
  repeats?: boolean;
  disabled?: boolean;
}

const StillIconButton = memo(function StillIconButton({
  icon,
  label,
  color,
  size = 24,
  ...props
}: IconButtonProps): ReactNode {
  const { text } = usePalette();
  return (
    <Tap aria-label={label} style={styles.icon} {...props}>
      <Icon name={icon} size={size} color={color ?? text} />
    </Tap>
  );
});

/** A new `onPress` alone does not redraw it. */
export function IconButton({ onPress, ...props }: IconButtonProps): ReactNode {
  return <StillIconButton onPress={useLatestCallback(onPress)} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    minWidth: 96,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: TARGET, minWidth: TARGET, gap: 6, paddingHorizontal: 14, borderRadius: 14 },
  label: { flexShrink: 1 },
  icon: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
});
