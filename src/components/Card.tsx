import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';
import { Text } from './Text';

interface Props {
  title?: string;
  /** Sits opposite the title. */
  accessory?: ReactNode;
  /** For a list of rows, which bring their own spacing. */
  list?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, accessory, list, style, children }: Props): ReactNode {
  const { surface, shadow } = usePalette();
  return (
    <View
      style={[
        styles.card,
        list && styles.list,
        { backgroundColor: surface, boxShadow: shadow },
        style,
      ]}
    >
      {title !== undefined && (
        <View style={[styles.head, list && styles.listHead]}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderRadius: radius.lg },
  list: { paddingVertical: space.sm, gap: 0 },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  listHead: { paddingTop: space.sm, paddingBottom: space.xs },
  title: { flexShrink: 1 },
});
