import { Asset } from 'expo-asset';
import type { ReactNode } from 'react';
import icon from '../../assets/icon.png';

export function AppIcon({ size }: { size: number }): ReactNode {
  return (
    <img className="app-icon" src={Asset.fromModule(icon).uri} width={size} height={size} alt="" />
  );
}
