import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/Button';
import { Backdrop, SheetFrame } from '@/components/SheetFrame';
import { Text } from '@/components/Text';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';

interface Props {
  title: string;
  subtitle: string;
  /** It takes less when the screen or the keyboard leaves less. */
  height: number;
  onClose(): void;
  children: ReactNode;
}

/** A sheet that holds a long list and can be swiped away. */
export function DragSheet({ title, subtitle, height, onClose, children }: Props): ReactNode {
  const { t } = useWords();
  const { surface, border } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <SheetFrame title={title} onClose={onClose}>
      <Backdrop onClose={onClose} minHeight={top + space.lg} />
      {/* Sized from outside, since the sheet can stay put when the space around it shrinks. */}
      <GestureHandlerRootView style={{ height, flexShrink: 1 }}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableDynamicSizing={false}
          enableOverDrag={false}
          snapPoints={['100%']}
          handleComponent={null}
          backgroundComponent={null}
          onClose={onClose}
        >
          <View
            style={[
              styles.sheet,
              { backgroundColor: surface, paddingBottom: Math.max(bottom, space.lg) },
            ]}
          >
            <View style={[styles.grip, { backgroundColor: border }]} />
            <View style={styles.head}>
              <View style={styles.fill}>
                <Text variant="heading" role="heading" maxScale={1.5}>
                  {title}
                </Text>
                <Text variant="caption" muted maxScale={1.5} numberOfLines={2}>
                  {subtitle}
                </Text>
              </View>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheet>
      </GestureHandlerRootView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flex: 1,
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: 20,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  grip: { width: 40, height: 4, alignSelf: 'center', borderRadius: radius.pill },
  head: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
});
