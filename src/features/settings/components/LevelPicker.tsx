import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Press';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { LEVELS, type Level } from '@/domain/appointment';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { fonts, space, TARGET } from '@/theme/tokens';

interface Props {
  label: string;
  value: Level;
  onChange(level: Level): unknown;
}

/** iOS's picker is a wheel, which opens in a sheet. Elsewhere its menu lies unseen over our own face. */
export function LevelPicker({ label, value, onChange }: Props): ReactNode {
  const { t } = useWords();
  const { accent, text } = usePalette();
  const [isOpen, setOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';

  const face = (
    <View aria-hidden style={[styles.face, { backgroundColor: accent.soft }]}>
      <Text variant="label" color={accent.text}>
        {t(`common.level.${value}`)}
      </Text>
      <Icon name="chevron-down" size={18} color={accent.text} />
    </View>
  );
  const picker = (
    <Picker
      aria-label={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(level) => onChange(level)}
      style={!isWheel && styles.unseen}
      itemStyle={{ color: text, fontFamily: fonts.semibold }}
    >
      {LEVELS.map((level) => (
        <Picker.Item key={level} value={level} label={t(`common.level.${level}`)} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <View>
        {face}
        {picker}
      </View>
    );
  }
  return (
    <>
      <Tap aria-label={`${label}: ${t(`common.level.${value}`)}`} onPress={() => setOpen(true)}>
        {face}
      </Tap>
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {picker}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: 14,
  },
  unseen: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
});
