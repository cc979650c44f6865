import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { usePalette } from '@/theme/ThemeProvider';
import { isStrayTap } from './strayTap';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Dims the screen behind a sheet, and steps aside while another screen is in front. */
export function SheetFrame({ title, onClose, children }: Props): ReactNode {
  const { scrim } = usePalette();
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: scrim }]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** The space above a sheet, where a tap closes it. */
export function Backdrop({
  onClose,
  minHeight,
}: {
  onClose(): void;
  minHeight?: number;
}): ReactNode {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={(touch) => isStrayTap(touch) || onClose()}
      style={[styles.fill, { minHeight }]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
