import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { useWords } from '@/stores/hooks';
import { useAction } from '../hooks/useAction';

interface Choice {
  label: string;
  kind?: 'primary' | 'danger';
  run(): Promise<unknown> | void;
}

interface Props {
  title: string;
  text: string;
  choices: Choice[];
  onClose(): void;
}

/** Asks before a step that is hard to take back. If the step fails, it stays open and says why. */
export function ConfirmSheet({ choices, ...sheet }: Props): ReactNode {
  const { t } = useWords();
  const action = useAction(async ({ run }: Choice) => run(), 'inline');
  return (
    <Sheet {...sheet}>
      <FieldError message={action.problem} />
      {choices.map((choice) => (
        <Button
          key={choice.label}
          kind={choice.kind ?? 'danger'}
          label={choice.label}
          busy={action.input?.label === choice.label}
          disabled={action.busy}
          onPress={() => action.run(choice)}
        />
      ))}
      <Button kind="secondary" label={t('common.cancel')} onPress={sheet.onClose} />
    </Sheet>
  );
}
