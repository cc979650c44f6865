import { useState, type ReactNode } from 'react';
import { MinutesStepper } from '@/components/choices/MinutesStepper';
import { FieldError } from '@/components/Field';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useWords } from '@/stores/hooks';

interface Props {
  icon: IconName;
  label: string;
  value: number;
  max: number;
  onChange(minutes: number): Promise<unknown>;
}

/** A typed number is saved when it is finished, so that 300 does not leave 30 behind. */
export function MinutesRow({ icon, label, value, max, onChange }: Props): ReactNode {
  const { t } = useWords();
  const [unsaved, setUnsaved] = useState<number>();

  async function save(minutes: number): Promise<void> {
    if (minutes > max) return;
    await onChange(minutes);
    setUnsaved((latest) => (latest === minutes ? undefined : latest));
  }

  const shown = unsaved ?? value;
  return (
    <>
      <Row icon={icon} title={label}>
        <MinutesStepper
          label={label}
          value={shown}
          max={max}
          onChange={setUnsaved}
          onSettle={save}
        />
      </Row>
      <FieldError message={shown > max ? t('settings.tooMany', { max, value }) : undefined} />
    </>
  );
}
