import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/stores/hooks';
import { useFontScale, usePalette } from '@/theme/ThemeProvider';
import { IconButton } from '../Button';
import { Input } from '../Field';
import { Text } from '../Text';

interface Props {
  label: string;
  value: number;
  max: number;
  /** A typed value can be over `max`, so that the form can say so. */
  onChange(minutes: number): unknown;
  /** After a step, or when typing ends. */
  onSettle?(minutes: number): unknown;
}

const STEP = 5;
/** The field reaches under its unit, so that it is wide enough for a thumb. */
const UNDER_UNIT = 14;

export function MinutesStepper({ label, value, max, onChange, onSettle }: Props): ReactNode {
  const { t } = useWords();
  const { sunken, danger } = usePalette();
  const width = 31 * useFontScale() + UNDER_UNIT;
  const [typed, setTyped] = useState<string>();

  function step(minutes: number): void {
    setTyped(undefined);
    const within = Math.max(0, Math.min(max, minutes));
    onChange(within);
    onSettle?.(within);
  }

  function type(text: string): void {
    if (!/^\d*$/.test(text)) return;
    setTyped(text);
    if (text !== '') onChange(Number(text));
  }

  return (
    <View style={[styles.stepper, { backgroundColor: value > max ? danger.soft : sunken }]}>
      <IconButton
        repeats
        icon="minus"
        size={18}
        label={t('common.less', { label })}
        disabled={value <= 0}
        onPress={() => step((Math.ceil(value / STEP) - 1) * STEP)}
      />
      <Input
        label={label}
        variant="strong"
        inputMode="numeric"
        maxLength={3}
        selectTextOnFocus
        value={typed ?? `${value}`}
        onChangeText={type}
        onBlur={() => {
          setTyped(undefined);
          onSettle?.(value);
        }}
        style={[styles.number, { width }]}
      />
      <Text variant="label" style={styles.unit}>
        {t('common.minutesUnit')}
      </Text>
      <IconButton
        repeats
        icon="plus"
        size={18}
        label={t('common.more', { label })}
        disabled={value >= max}
        onPress={() => step((Math.floor(value / STEP) + 1) * STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: 14 },
  number: { paddingRight: UNDER_UNIT, marginRight: 3 - UNDER_UNIT, textAlign: 'right' },
  unit: { pointerEvents: 'none' },
});
