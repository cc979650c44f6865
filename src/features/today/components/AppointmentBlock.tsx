import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Press';
import { Text } from '@/components/Text';
import { FriendChips } from '@/features/sharing';
import { useWords } from '@/stores/hooks';
import { markColor } from '@/theme/palette';
import { filledWith } from '@/theme/sharedStyle';
import { useFontScale, usePalette } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';
import type { BlockProps } from './blockProps';

/** The heights, at normal text size, at which another line fits. */
const ROOM_FOR = { time: 44, chips: 84, wrapping: 140, secondTitle: 400 };
const CHIP_ROW_HEIGHT = 30;
const CONFLICT_CHIP_WIDTH = 92;

export function AppointmentBlock({ plan, frame, onPress }: BlockProps): ReactNode {
  const { t, clock, name } = useWords();
  const { surface, shadow, danger, dark } = usePalette();
  const fontScale = useFontScale();
  const [height, width] = [frame.height / fontScale, frame.width / fontScale];
  const { occurrence, conflict } = plan;
  const when = `${clock(occurrence.start)}–${clock(occurrence.end)} · ${name(occurrence.place)}`;
  const hasChips = height >= ROOM_FOR.chips && width >= 110;
  const chipRoom = {
    width: width - 2 * space.md - (conflict ? CONFLICT_CHIP_WIDTH : 0),
    rows: 1 + Math.floor((height - ROOM_FOR.chips) / CHIP_ROW_HEIGHT),
  };
  const lines = height >= ROOM_FOR.wrapping ? 2 : 1;

  return (
    <Tap
      aria-label={[occurrence.title, when, ...(conflict ? [t('common.conflict')] : [])].join(', ')}
      onPress={onPress}
      style={[styles.block, frame, { backgroundColor: surface, boxShadow: shadow }]}
    >
      <View style={[styles.stripe, filledWith(markColor(occurrence.choices.color, dark))]} />
      <View
        style={[
          styles.content,
          height < ROOM_FOR.chips && styles.short,
          width < 110 && styles.narrow,
        ]}
      >
        <View style={styles.titleRow}>
          {conflict && !hasChips && <Icon name="alert" size={16} color={danger.text} />}
          <Text variant="strong" numberOfLines={lines} style={styles.title}>
            {occurrence.title}
          </Text>
        </View>
        {height >= ROOM_FOR.time && (
          <Text variant="caption" muted numberOfLines={lines}>
            {when}
          </Text>
        )}
        {hasChips && (
          <View style={styles.chips}>
            {conflict && <Chip tone="danger" icon="alert" label={t('common.conflict')} />}
            <FriendChips occurrence={occurrence} room={chipRoom} />
          </View>
        )}
        {height >= ROOM_FOR.secondTitle && (
          <Text variant="caption" muted numberOfLines={1} style={styles.foot}>
            {`${occurrence.title} · –${clock(occurrence.end)}`}
          </Text>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute', flexDirection: 'row', borderRadius: 14, overflow: 'hidden' },
  stripe: { width: 5 },
  content: { flex: 1, paddingHorizontal: space.md, paddingVertical: 10 },
  short: { justifyContent: 'center', paddingVertical: 0 },
  narrow: { paddingLeft: 6, paddingRight: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  foot: { marginTop: 'auto' },
  title: { flexShrink: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
