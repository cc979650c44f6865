import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { isStrayTap, type Touch } from './strayTap';

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress(): unknown;
  /** Every tap counts, however quick, as on a stepper. Otherwise a double tap is one press. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const SpringyPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { damping: 30, stiffness: 600, mass: 1 };

function withHaptic(onPress: () => unknown, repeats?: boolean): (touch: Touch) => void {
  return (touch) => {
    if (isStrayTap(touch, repeats)) return;
    // On Android, an impact would ignore the user's touch feedback setting.
    const haptic =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
        : impactAsync(ImpactFeedbackStyle.Light);
    haptic.catch(() => undefined);
    onPress();
  };
}

/** A button or tile that springs to 96% under the thumb. */
export function Press({ onPress, repeats, style, ...props }: Props): ReactNode {
  const scale = useSharedValue(1);
  const scaled = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <SpringyPressable
      role="button"
      onPress={withHaptic(onPress, repeats)}
      onPressIn={() => scale.set(withSpring(0.96, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[style, scaled, props.disabled && styles.dimmed]}
      {...props}
    />
  );
}

/** A row or grid cell that dims under the thumb. Cheap enough to draw by the dozen. */
export function Tap({ onPress, repeats, style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={withHaptic(onPress, repeats)}
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.45 } });
