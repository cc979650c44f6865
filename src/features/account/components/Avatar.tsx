import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { SWATCHES, toneFor } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';

const COLORS = Object.values(SWATCHES);
/** Hangul comes in runs of 28, so without this most Korean names would share one of seven colours. */
const PRIME = 101;

/** A person's initial, in a colour that is the same on every screen and phone. */
export function Avatar({ name }: { name: string }): ReactNode {
  const letters = [...name];
  const sum = letters.reduce((total, letter) => (total + letter.charCodeAt(0)) % PRIME, 0);
  const { solid, onSolid } = toneFor(COLORS[sum % COLORS.length], usePalette().dark);
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: solid }]}>
      <Text variant="strong" color={onSolid} maxScale={1}>
        {letters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
