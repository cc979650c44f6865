import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';
import { HeroStatusBar, useHasRoomForHero } from './Headers';

interface Props {
  /** Stays in place. */
  header?: ReactNode;
  /** Stays in place where there is room, and otherwise scrolls with the content. */
  hero?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({
  header,
  hero,
  footer,
  scroll = true,
  scrollRef,
  children,
}: Props): ReactNode {
  const { background, surface, border } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const pinsHero = useHasRoomForHero();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: background }]}>
      {header}
      {hero &&
        (pinsHero ? <View style={scroll && styles.overlapping}>{hero}</View> : <HeroStatusBar />)}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}
        >
          {hero && (pinsHero ? <View style={styles.underHero} /> : hero)}
          <View style={[styles.content, { paddingBottom: space.xl + (footer ? 0 : bottom) }]}>
            {children}
          </View>
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: surface,
              borderColor: border,
              paddingBottom: Math.max(bottom, space.md),
            },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Content slides under the hero's round corners.
  overlapping: { zIndex: 1, marginBottom: -radius.header },
  underHero: { height: radius.header },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
  },
});
