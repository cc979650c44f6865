import { Children, memo, type ReactNode } from 'react';
import { Platform, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { inkedWith } from '@/theme/sharedStyle';
import { usePalette, useTextStyle } from '@/theme/ThemeProvider';
import type { TextVariant } from '@/theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  muted?: boolean;
  center?: boolean;
  /** For text in a fixed grid, which cannot grow as far as the phone's setting asks. */
  maxScale?: number;
}

/** Android breaks Korean between any two syllables unless a word joiner stands there. */
const keepWordsWhole = (child: ReactNode): ReactNode =>
  typeof child === 'string' ? child.replace(/[가-힣](?=[가-힣])/g, '$&\u2060') : child;

export const Text = memo(function Text({
  variant = 'body',
  color,
  muted,
  center,
  maxScale,
  style,
  children,
  ...props
}: Props): ReactNode {
  const palette = usePalette();
  const type = useTextStyle(variant, maxScale);
  return (
    <NativeText
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[
        type,
        inkedWith(color ?? (muted ? palette.muted : palette.text)),
        center && styles.center,
        style,
      ]}
      {...props}
    >
      {Platform.OS === 'android' ? Children.map(children, keepWordsWhole) : children}
    </NativeText>
  );
});

const styles = StyleSheet.create({ center: { textAlign: 'center' } });
