import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale, useTextStyle } from '@/theme/ThemeProvider';
import type { TextVariant } from '@/theme/tokens';
import { Icon } from './Icon';

const MOST_GROWTH = 1.4;

/** An icon that grows with the text beside it, and stands level with its first line. */
export function TextIcon({
  beside,
  size,
  ...icon
}: Required<ComponentProps<typeof Icon>> & { beside: TextVariant }): ReactNode {
  const { lineHeight } = useTextStyle(beside);
  return (
    <View style={{ minHeight: lineHeight, justifyContent: 'center', alignSelf: 'flex-start' }}>
      <Icon size={size * Math.min(useFontScale(), MOST_GROWTH)} {...icon} />
    </View>
  );
}
