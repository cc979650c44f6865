import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Leg } from '@/domain/travel';
import { inkOn } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  ride: Pick<Leg, 'kind' | 'line' | 'color'>;
  size?: number;
}

/** A roundel in the line's official colour, with its number if it has one. */
export function LineBadge({ ride, size = 20 }: Props): ReactNode {
  const { neutral } = usePalette();
  const backgroundColor = ride.color ?? neutral.solid;
  const ink = inkOn(backgroundColor);
  const number = ride.kind === 'rail' ? /(\d)호선/.exec(ride.line ?? '')?.[1] : undefined;
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      {number ? (
        <Text variant="heading" color={ink} style={{ fontSize: size * 0.58, lineHeight: size }}>
          {number}
        </Text>
      ) : (
        <Icon name={ride.kind === 'bus' ? 'bus' : 'subway-variant'} size={size * 0.6} color={ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
