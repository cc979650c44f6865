import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScaleThatFits } from '@/theme/room';
import { usePalette } from '@/theme/ThemeProvider';
import { TARGET } from '@/theme/tokens';
import { Tap } from '../Press';
import { Text } from '../Text';

interface Props<T> {
  label: string;
  options: readonly T[];
  labelOf(option: T): string;
  /** What a screen reader says, where the label is cut short. */
  spokenLabelOf?(option: T): string;
  /** An array lets several be chosen. */
  value: T | T[];
  onPress(option: T): unknown;
  /** Lays the pills out as an even grid. */
  columns?: number;
}

const GRID_WIDTH = 265;

export function Pills<T extends string | number>({
  label,
  options,
  labelOf,
  spokenLabelOf,
  value,
  onPress,
  columns,
}: Props<T>): ReactNode {
  const { accent, sunken, text } = usePalette();
  const gridScale = useScaleThatFits(GRID_WIDTH);
  const isMultiple = Array.isArray(value);
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.pills}>
      {options.map((option) => {
        const checked = isMultiple ? value.includes(option) : value === option;
        return (
          <Tap
            key={option}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={checked}
            aria-label={spokenLabelOf?.(option)}
            onPress={() => onPress(option)}
            style={[
              styles.cell,
              columns ? { width: `${Math.floor(10_000 / columns) / 100}%` } : styles.loose,
            ]}
          >
            <View
              style={[
                styles.pill,
                !columns && styles.padded,
                { backgroundColor: checked ? accent.solid : sunken },
              ]}
            >
              <Text
                variant="label"
                color={checked ? accent.onSolid : text}
                center
                maxScale={columns ? gridScale : undefined}
              >
                {labelOf(option)}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { padding: 3 },
  loose: { flexGrow: 1, maxWidth: '100%' },
  pill: { minHeight: TARGET - 2, justifyContent: 'center', borderRadius: 13 },
  padded: { paddingHorizontal: 6 },
});
