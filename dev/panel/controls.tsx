import type { ReactNode } from 'react';
import { Icon, type IconName } from '../screen/Icon';

interface SectionProps {
  title: string;
  note?: string;
  children: ReactNode;
}

export function Section({ title, note, children }: SectionProps): ReactNode {
  return (
    <section className="section" aria-label={title}>
      <h2>{title}</h2>
      {children}
      {note && <p className="note">{note}</p>}
    </section>
  );
}

interface RowProps {
  icon: IconName;
  label: string;
  children?: ReactNode;
}

export function Row({ icon, label, children }: RowProps): ReactNode {
  return (
    <div className="row">
      <Icon name={icon} />
      <span className="row-label">{label}</span>
      {children}
    </div>
  );
}

interface ActionProps {
  label: string;
  icon?: IconName;
  primary?: boolean;
  disabled?: boolean;
  onClick(): unknown;
}

export function Action({ label, icon, primary, disabled, onClick }: ActionProps): ReactNode {
  return (
    <button className="action" data-primary={primary} disabled={disabled} onClick={() => onClick()}>
      {icon && <Icon name={icon} size={16} />}
      {label}
    </button>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  /** Each value's caption. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Segments<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  return (
    <div className="segments" role="group" aria-label={label}>
      {(Object.keys(options) as Value[]).map((option) => (
        <button
          key={option}
          aria-pressed={option === value}
          onClick={() => option !== value && onChange(option)}
        >
          {options[option]}
        </button>
      ))}
    </div>
  );
}

type ChoiceRowProps<Value extends string> = ChoiceProps<Value> & { icon: IconName };

export function SegmentsRow<Value extends string>(props: ChoiceRowProps<Value>): ReactNode {
  return (
    <Row icon={props.icon} label={props.label}>
      <Segments {...props} />
    </Row>
  );
}

export function SelectRow(props: ChoiceRowProps<string>): ReactNode {
  const { icon, label, options, value, onChange } = props;
  return (
    <Row icon={icon} label={label}>
      <select aria-label={label} value={value} onChange={({ target }) => onChange(target.value)}>
        {!(value in options) && <option>{value}</option>}
        {Object.entries(options).map(([option, caption]) => (
          <option key={option} value={option}>
            {caption}
          </option>
        ))}
      </select>
    </Row>
  );
}
