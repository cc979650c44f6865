import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LEVELS, type Level } from '@/domain/appointment';
import { MODES, type Mode } from '@/domain/travel';
import { useSettings, useWords } from '@/stores/hooks';
import { useFontScale, usePalette } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';
import { Icon, LEVEL_ICONS, MODE_ICONS, type IconName } from '../Icon';
import { Skeleton } from '../Loading';
import { Press } from '../Press';
import { Text } from '../Text';

interface Choice<T> {
  value: T;
  onChange(value: T): unknown;
}

interface Tile<T> {
  value: T;
  icon: IconName;
  label: string;
  /** Null while it is loading. */
  caption?: string | null;
  disabled?: boolean;
}

/** The narrowest tile that holds its label, and the screen's and card's padding around a row. */
const TILE_WIDTH = 72;
const SIDE_PADDING = 64;

export function Tiles<T extends string>({
  label,
  tiles,
  value,
  onChange,
}: Choice<T> & { label: string; tiles: Tile<T>[] }): ReactNode {
  const { accent, border, neutral, surface } = usePalette();
  const fit = Math.floor(
    (useWindowDimensions().width - SIDE_PADDING) / (TILE_WIDTH * useFontScale()),
  );
  const columns =
    [tiles.length, 2, 1].find((count) => count <= fit && tiles.length % count === 0) ?? 1;
  return (
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
      {tiles.map((tile) => {
        const checked = tile.value === value;
        const color = checked ? accent.text : neutral.text;
        return (
          <Press
            key={tile.value}
            role="radio"
            aria-checked={checked}
            disabled={tile.disabled}
            onPress={() => onChange(tile.value)}
            style={[
              styles.tile,
              { flexBasis: `${100 / (columns + 1)}%` },
              columns === 1 && styles.wide,
              checked
                ? { borderColor: accent.solid, backgroundColor: accent.soft }
                : { borderColor: border, backgroundColor: surface },
            ]}
          >
            <Icon name={tile.icon} size={24} color={color} />
            <Text variant="label" color={color} center>
              {tile.label}
            </Text>
            {tile.caption === null ? (
              <Skeleton width={44} height={18} color={checked ? surface : undefined} />
            ) : (
              !!tile.caption && (
                <Text variant="caption" color={color} center>
                  {tile.caption}
                </Text>
              )
            )}
          </Press>
        );
      })}
    </View>
  );
}

export function ModeTiles({
  captionOf,
  ...choice
}: Choice<Mode> & { captionOf?(mode: Mode): string | null | undefined }): ReactNode {
  const { t } = useWords();
  const tiles = MODES.map((value) => ({
    value,
    icon: MODE_ICONS[value],
    label: t(`common.mode.${value}`),
    caption: captionOf?.(value),
  }));
  return <Tiles label={t('common.gettingThere')} tiles={tiles} {...choice} />;
}

export function LevelTiles(choice: Choice<Level>): ReactNode {
  const { t } = useWords();
  const { levelMinutes } = useSettings();
  const tiles = LEVELS.map((value) => ({
    value,
    icon: LEVEL_ICONS[value],
    label: t(`common.level.${value}`),
    caption: t('common.minutes', { minutes: levelMinutes[value] }),
  }));
  return <Tiles label={t('common.gettingReady')} tiles={tiles} {...choice} />;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  wide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.md,
  },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderWidth: 1.5,
    borderRadius: radius.md,
  },
});
