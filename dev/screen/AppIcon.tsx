import type { ReactNode } from 'react';

export function AppIcon({ size }: { size: number }): ReactNode {
  return <span className="app-icon" style={{ fontSize: size }} aria-hidden />;
}
