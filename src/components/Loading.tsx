import { useEffect, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';
import { Card } from './Card';

export function Spinner({ color }: { color?: string }): ReactNode {
  return <ActivityIndicator aria-label={useWords().t('common.loading')} size={18} color={color} />;
}

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  color?: string;
}

export function Skeleton({ width = '100%', height = 16, color }: SkeletonProps): ReactNode {
  const { border } = usePalette();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 700 }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius.sm, backgroundColor: color ?? border }, pulse]}
    />
  );
}

export function SkeletonCard(): ReactNode {
  return (
    <Card>
      <Skeleton width="45%" />
      <Skeleton width="80%" />
      <Skeleton width="60%" />
    </Card>
  );
}
