import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

export function Icon({ name, size = 18 }: { name: IconName; size?: number }): ReactNode {
  return (
    <span className="icon" style={{ width: size, height: size }} aria-hidden>
      <MaterialCommunityIcons name={name} size={size} color="currentColor" />
    </span>
  );
}
