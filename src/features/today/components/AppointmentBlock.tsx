import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Press';
import { Text } from '@/components/Text';
import { FriendChips } from '@/features/sharing';
import { useWords } from '@/stores/hooks';
import { markColor } from '@/theme/palette';
import { filledWith, sharedStyle } from '@/theme/sharedStyle';
import { useFontScale, usePalette } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';
import { NARROW, type BlockProps } from './blockProps';

/** The heights, at normal text size, at which another line fits. */
const ROOM_FOR = { time: 44, chips: 84, wrapping: 140, secondTitle: 400 };
const STRIPE = 5;
const SECOND_LINES_HEIGHT = 40;
const CHIP_ROW_HEIGHT = 30;
const CONFLICT_CHIP_WIDTH = 92;

export function AppointmentBlock({ plan, frame, onPress }: BlockProps): ReactNode {
  const { t, clock, name } = useWords();
  const { surface, shadow, danger, dark } = usePalette();
  const fontScale = useFontScale();
  const [height, width] = [frame.height / fontScale, frame.width / fontScale];
  const { occurrence, conflict } = plan;
  const when = `${clock(occurrence.start)}–${clock(occurrence.end)} · ${name(occurrence.place)}`;
  const isNarrow = width < NARROW;
  const hasChips = height >= ROOM_FOR.chips && !isNarrow;
  const lines = height >= ROOM_FOR.wrapping && !isNarrow ? 2 : 1;
  const spare = height - ROOM_FOR.chips - (lines - 1) * SECOND_LINES_HEIGHT;
  const chipRoom = {
    width: width - 2 * space.md - (conflict ? CONFLICT_CHIP_WIDTH : 0),
    rows: 1 + Math.floor(spare / CHIP_ROW_HEIGHT),
  };
  const maxScale = isNarrow ? Math.max(1, frame.width / 80) : undefined;

  return (
    <Tap
      aria-label={[occurrence.title, when, ...(conflict ? [t('common.conflict')] : [])].join(', ')}
      onPress={onPress}
      style={[
        styles.block,
        height < ROOM_FOR.chips && styles.short,
        isNarrow && styles.narrow,
        filledWith(surface),
        sharedStyle(shadow, () => ({ boxShadow: shadow })),
        frame,
      ]}
    >
      <View style={[styles.stripe, filledWith(markColor(occurrence.choices.color, dark))]} />
      <Text variant={isNarrow ? 'label' : 'strong'} maxScale={maxScale} numberOfLines={lines}>
        {conflict && !hasChips && (
          <>
            <Icon name="alert" size={15} color={danger.text} />{' '}
          </>
        )}
        {occurrence.title}
      </Text>
      {height >= ROOM_FOR.time && (
        <Text variant="caption" muted maxScale={maxScale} numberOfLines={lines}>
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
        <Text variant="caption" muted maxScale={maxScale} numberOfLines={1} style={styles.foot}>
          {`${occurrence.title} · –${clock(occurrence.end)}`}
        </Text>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    paddingLeft: STRIPE + space.md,
    paddingRight: space.md,
    paddingVertical: 10,
    borderRadius: 14,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: STRIPE },
  short: { justifyContent: 'center', paddingVertical: 0 },
  narrow: { paddingLeft: STRIPE + 6, paddingRight: 2 },
  foot: { marginTop: 'auto' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
