import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';
import { IconButton } from './Button';
import { Backdrop, SheetFrame } from './SheetFrame';
import { Text } from './Text';

interface Props {
  title: string;
  text?: string;
  onClose(): void;
  children?: ReactNode;
}

/** The modal itself does not fade: iOS refuses to show the next while one is still fading out. */
const APPEAR = FadeIn.duration(150);

/** A question or a picker at the bottom of the screen. It shows for as long as it is mounted. */
export function Sheet({ title, text, onClose, children }: Props): ReactNode {
  const { t } = useWords();
  const { surface } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <SheetFrame title={title} onClose={onClose}>
      <Backdrop onClose={onClose} minHeight={top + space.lg} />
      <Animated.View entering={APPEAR} style={[styles.sheet, { backgroundColor: surface }]}>
        <View style={styles.head}>
          <Text variant="heading" role="heading" maxScale={1.5} style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: Math.max(bottom, space.lg) }]}
        >
          {!!text && (
            <Text muted style={styles.text}>
              {text}
            </Text>
          )}
          {children}
        </ScrollView>
      </Animated.View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingLeft: 20,
    paddingRight: space.sm,
  },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs },
  text: { paddingHorizontal: space.xs, marginBottom: space.sm },
});
