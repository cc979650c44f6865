import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWords } from '@/stores/hooks';
import { inkOn, type THEME_SWATCHES } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, TARGET } from '@/theme/tokens';
import { Icon } from '../Icon';
import { Tap } from '../Press';

type ColorName = keyof typeof THEME_SWATCHES;

interface Props {
  label: string;
  colors: Partial<Record<ColorName, string>>;
  value: string;
  onChange(color: string): unknown;
}

const SIDE_PADDING = 64;

export function Swatches({ label, colors, value, onChange }: Props): ReactNode {
  const { t } = useWords();
  const { border } = usePalette();
  const entries = Object.entries(colors) as [ColorName, string][];
  const rows = Math.ceil((entries.length * TARGET) / (useWindowDimensions().width - SIDE_PADDING));
  const width = `${Math.floor(100 / Math.ceil(entries.length / rows))}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.swatches}>
      {entries.map(([name, color]) => (
        <Tap
          key={name}
          role="radio"
          aria-checked={color === value}
          aria-label={t(`common.color.${name}`)}
          onPress={() => onChange(color)}
          style={[styles.target, { width }]}
        >
          <View style={[styles.swatch, { backgroundColor: color, borderColor: border }]}>
            {color === value && <Icon name="check" size={20} color={inkOn(color)} />}
          </View>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  target: { height: TARGET, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
