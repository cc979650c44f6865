import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useScaleThatFits } from '@/theme/room';
import { usePalette, useTextStyle } from '@/theme/ThemeProvider';
import { radius, space, TARGET, type TextVariant } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextIcon } from './TextIcon';

interface InputProps extends Omit<TextInputProps, 'children'> {
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** The screen width that the longest hint needs. */
const HINT_WIDTH = 285;

/** Text entry with no box around it. */
export function Input({ label, variant = 'body', style, ...props }: InputProps): ReactNode {
  const { text, muted, accent } = usePalette();
  const hintScale = useScaleThatFits(HINT_WIDTH);
  const showsHint = !!props.placeholder && !props.value;
  // iOS sets a single line off centre when it has a line height.
  const { lineHeight, ...type } = useTextStyle(variant, showsHint ? hintScale : undefined);
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      placeholderTextColor={muted}
      cursorColor={accent.solid}
      style={[type, styles.input, { color: text }, style]}
      {...props}
    />
  );
}

export function FieldError({ message }: { message?: string }): ReactNode {
  const { danger } = usePalette();
  if (!message) return null;
  return (
    <View role="alert" style={styles.error}>
      <TextIcon beside="caption" name="alert-circle" size={16} color={danger.text} />
      <Text variant="caption" color={danger.text} style={styles.fill}>
        {message}
      </Text>
    </View>
  );
}

interface FieldProps extends InputProps {
  icon?: IconName;
  error?: string;
  /** A button inside the box, at its end. */
  trailing?: ReactNode;
  /** On the screen's background and not in a card. */
  raised?: boolean;
}

export function Field({
  icon,
  error,
  trailing,
  raised,
  style,
  onFocus,
  onBlur,
  ...props
}: FieldProps): ReactNode {
  const { sunken, surface, border, danger, accent } = usePalette();
  const [isFocused, setFocused] = useState(false);
  const resting = raised ? border : sunken;
  const borderColor = error ? danger.text : isFocused ? accent.solid : resting;
  return (
    <View>
      <View
        style={[
          styles.box,
          { backgroundColor: raised ? surface : sunken, borderColor },
          !trailing && styles.padded,
        ]}
      >
        {icon && <Icon name={icon} size={20} />}
        <Input
          style={[styles.fill, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: TARGET, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
  fill: { flex: 1 },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    borderWidth: 1.5,
    borderRadius: radius.md,
  },
  padded: { paddingRight: 14 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: space.xs },
});
