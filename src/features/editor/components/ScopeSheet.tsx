import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { Scope } from '@/domain/seriesEdits';
import { useWords } from '@/stores/hooks';

interface Props {
  title: string;
  scopes: Scope[];
  onChoose(scope: Scope): unknown;
  onClose(): void;
}

export function ScopeSheet({ scopes, onChoose, ...sheet }: Props): ReactNode {
  const { t } = useWords();
  return (
    <Sheet {...sheet}>
      {scopes.map((scope) => (
        <Button
          key={scope}
          kind="secondary"
          label={t(`editor.scope.${scope}`)}
          onPress={() => onChoose(scope)}
        />
      ))}
    </Sheet>
  );
}
