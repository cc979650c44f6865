import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextRoom } from '@/theme/room';
import { useFontScale, usePalette } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tap } from './Press';
import { Text } from './Text';

interface Content {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Stands where the icon would. */
  leading?: ReactNode;
  color?: string;
  /** A control or a value. It drops under the title when there is no room beside it. */
  children?: ReactNode;
}

const ROOM_FOR_ICON = 240;

/** With large text, a row's words need the space that its icon would take. */
export const useHasRoomForRowIcon = (): boolean => useTextRoom() >= ROOM_FOR_ICON;

/** The width that a row keeps for its words. The more there are, the sooner a control drops. */
function widthForWords(title: string, subtitle = ''): number {
  if (title.length > 40) return 220;
  return Math.max(title.length, subtitle.length) > 18 ? 150 : 76;
}

function RowContent({ title, subtitle, icon, leading, color, children }: Content): ReactNode {
  const flexBasis = widthForWords(title, subtitle) * useFontScale();
  const showsIcon = useHasRoomForRowIcon();
  return (
    <>
      {icon && showsIcon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis }]}>
          <Text variant="strong" color={color}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" muted>
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </View>
    </>
  );
}

interface RowProps extends Content {
  value?: string;
  onPress?(): unknown;
  /** Shown by default on a row that can be pressed. */
  chevron?: boolean;
  /** Stays at the far end, however long the title. */
  trailing?: ReactNode;
}

export function Row({
  value,
  onPress,
  chevron = !!onPress,
  trailing,
  children,
  ...content
}: RowProps): ReactNode {
  const inside = (
    <>
      <RowContent {...content}>
        {!!value && (
          <Text muted style={styles.value}>
            {value}
          </Text>
        )}
        {children}
      </RowContent>
      {trailing}
      {chevron && <Icon name="chevron-right" size={20} />}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} style={styles.row}>
      {inside}
    </Tap>
  ) : (
    <View style={styles.row}>{inside}</View>
  );
}

interface SwitchRowProps extends Omit<Content, 'children'> {
  value: boolean;
  onChange(value: boolean): unknown;
}

/** The whole row is the switch, so its target is the row's size. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactNode {
  const { accent, muted, sunken } = usePalette();
  return (
    <Tap role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <RowContent {...content} />
      <View
        style={[
          styles.track,
          value
            ? { alignItems: 'flex-end', backgroundColor: accent.solid, borderColor: accent.solid }
            : { backgroundColor: sunken, borderColor: muted },
        ]}
      >
        <View
          style={[
            styles.thumb,
            !value && styles.thumbOff,
            { backgroundColor: value ? accent.onSolid : muted },
          ]}
        />
      </View>
    </Tap>
  );
}

/** Rows at the end of a padded card, drawn in so that their own spacing does not add to it. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { marginVertical: -6 },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
  value: { flexShrink: 1 },
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
  thumbOff: { transform: [{ scale: 0.7 }] },
});
