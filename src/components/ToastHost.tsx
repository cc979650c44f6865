import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { UNDO_WINDOW } from '@/domain/appointment';
import { useCore, useSettings } from '@/stores/hooks';
import { toneFor } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space, TARGET } from '@/theme/tokens';
import { Tap } from './Press';
import { Text } from './Text';

const READING_TIME = 4500;
/** The offer must be gone from the screen before it stops being possible. */
const OFFER_TIME = UNDO_WINDOW - 1500;

export function ToastHost(): ReactNode {
  const { current, dismiss } = useStore(useCore().toasts);
  const { themeColor } = useSettings();
  const { dark, background, muted } = usePalette();
  if (!current) return null;
  const { id, text, action } = current;
  return (
    <Snackbar
      key={id}
      visible
      onDismiss={dismiss}
      duration={action ? OFFER_TIME : READING_TIME}
      wrapperStyle={styles.wrapper}
      style={[styles.toast, { borderColor: muted }]}
    >
      <View style={styles.row}>
        <Text variant="label" color={background} style={styles.text}>
          {text}
        </Text>
        {action && (
          <Tap
            style={styles.action}
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          >
            <Text variant="label" color={toneFor(themeColor, !dark).text}>
              {action.label}
            </Text>
          </Tap>
        )}
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clear of the tab bar and the add button above it.
  wrapper: { bottom: 140, paddingHorizontal: space.sm },
  // Outlined, so that it shows against a dark hero.
  toast: { borderWidth: 1, borderRadius: radius.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
  action: {
    minHeight: TARGET,
    minWidth: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -space.md,
  },
});
