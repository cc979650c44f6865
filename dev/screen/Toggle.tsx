import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

export function Toggle({ icon, label, on, onChange }: Props): ReactNode {
  return (
    <button className="row" role="switch" aria-checked={on} onClick={() => onChange(!on)}>
      <Icon name={icon} />
      <span className="row-label">{label}</span>
      <span className="switch" />
    </button>
  );
}
