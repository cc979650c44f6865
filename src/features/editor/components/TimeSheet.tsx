import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Pills } from '@/components/choices/Pills';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { MINUTES_PER_DAY, minuteText } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { space } from '@/theme/tokens';

interface Props {
  title: string;
  /** Minutes since midnight. */
  value: number;
  onChange(minute: number): void;
  onClose(): void;
}

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

/** An hour, then a minute, which also closes it. */
export function TimeSheet({ title, value, onChange, onClose }: Props): ReactNode {
  const { t } = useWords();
  const [hour, minute] = [Math.floor(value / 60), value % 60];
  const nudge = (minutes: number): void =>
    onChange((value + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY);
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.readout}>
        <IconButton
          repeats
          icon="minus-circle-outline"
          label={t('editor.minuteEarlier')}
          onPress={() => nudge(-1)}
        />
        <Text variant="display" maxScale={1}>
          {minuteText(value)}
        </Text>
        <IconButton
          repeats
          icon="plus-circle-outline"
          label={t('editor.minuteLater')}
          onPress={() => nudge(1)}
        />
        <Button
          compact
          kind="soft"
          label={t('common.done')}
          onPress={onClose}
          style={styles.done}
        />
      </View>
      <Pills
        columns={6}
        label={t('common.hour')}
        options={HOURS}
        value={hour}
        labelOf={(option) => t('editor.hourCell', { value: option })}
        spokenLabelOf={(option) => t('common.hourOption', { value: option })}
        onPress={(option) => onChange(option * 60 + minute)}
      />
      <View style={styles.minutes}>
        <Pills
          columns={6}
          label={t('common.minute')}
          options={MINUTES}
          value={minute}
          labelOf={(option) => t('editor.minuteCell', { value: minuteText(option).slice(3) })}
          spokenLabelOf={(option) => t('common.minuteOption', { value: option })}
          onPress={(option) => {
            onChange(hour * 60 + option);
            onClose();
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginBottom: space.xs },
  done: { marginLeft: 'auto' },
  minutes: { marginTop: space.md },
});
