import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import type { Level } from '@/domain/appointment';
import type { Status } from '@/domain/status';
import type { Mode } from '@/domain/travel';
import { usePalette } from '@/theme/ThemeProvider';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const MODE_ICONS: Record<Mode, IconName> = {
  car: 'car',
  transit: 'subway-variant',
  walk: 'walk',
};
export const LEVEL_ICONS: Record<Level, IconName> = {
  L1: 'flash',
  L2: 'tshirt-crew',
  L3: 'hair-dryer',
  L4: 'shimmer',
};
export const STATUS_ICONS: Record<Status, IconName> = {
  idle: 'sofa-outline',
  preparing: 'hanger',
  moving: 'walk',
  arrived: 'check',
};

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 22, color }: Props): ReactNode {
  const { muted } = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? muted} />;
});
