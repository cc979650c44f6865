import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '@/stores/hooks';
import { useScaleThatFits } from '@/theme/room';
import { useFontScale, usePalette } from '@/theme/ThemeProvider';
import { radius, space, TARGET } from '@/theme/tokens';
import { IconButton } from './Button';
import { Text } from './Text';

/** Whether a tall header can stay in place and still leave room for what is under it. */
export function useHasRoomForHero(): boolean {
  return useWindowDimensions().height / useFontScale() >= 680;
}

/** The dark gradient, tinted with the user's colour. Use `palette.header` for what stands on it. */
export function Hero({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { header } = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={header.gradient}
      locations={[0, 0.5, 1]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.9, y: 1 }}
      style={[styles.hero, { paddingTop: top + space.xs }, style]}
    >
      {useIsFocused() && <StatusBar style="light" />}
      {children}
    </LinearGradient>
  );
}

/** Keeps the status bar readable while a hero scrolls away under it. */
export function HeroStatusBar(): ReactNode {
  const { header } = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={{ height: top, marginBottom: -top, zIndex: 1, backgroundColor: header.gradient[0] }}
    />
  );
}

interface TitleProps {
  title: string;
  /** Buttons at the far end. */
  children?: ReactNode;
}

/** The screen width that a month's name needs beside three buttons. */
const TITLE_AND_BUTTONS_WIDTH = 330;

/** The heavy title of a tab. */
export function LargeTitle({ title, children }: TitleProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const maxScale = useScaleThatFits(TITLE_AND_BUTTONS_WIDTH);
  return (
    <View style={[styles.large, { marginTop: top + space.md }]}>
      <Text
        variant="display"
        role="heading"
        maxScale={children ? maxScale : undefined}
        style={[styles.title, styles.largeTitle]}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

interface BarProps extends TitleProps {
  onBack(): unknown;
  /** A cross instead of an arrow, for a form or a picker. */
  closes?: boolean;
}

export function TitleBar({ title, onBack, closes, children }: BarProps): ReactNode {
  const { t } = useWords();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: top }]}>
      <IconButton
        icon={closes ? 'close' : 'arrow-left'}
        label={t(closes ? 'common.close' : 'common.back')}
        onPress={onBack}
      />
      <Text variant="strong" role="heading" center maxScale={1.5} style={styles.title}>
        {title}
      </Text>
      <View style={styles.end}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingHorizontal: 20,
    paddingBottom: space.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  large: {
    minHeight: TARGET,
    flexDirection: 'row',
    // The buttons stay under the thumb when a longer title takes two lines.
    alignItems: 'flex-start',
    paddingLeft: 20,
    paddingRight: space.sm,
    paddingBottom: space.xs,
  },
  largeTitle: { paddingVertical: space.xs },
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  title: { flex: 1 },
  end: { minWidth: TARGET },
});
