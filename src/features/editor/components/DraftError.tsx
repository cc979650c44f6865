import type { ReactNode } from 'react';
import { FieldError } from '@/components/Field';
import type { DraftErrors } from '@/domain/draft';
import { useWords } from '@/stores/hooks';

export function DraftError({ code }: { code: DraftErrors[keyof DraftErrors] }): ReactNode {
  const { t } = useWords();
  return <FieldError message={code && t(`editor.error.${code}`)} />;
}
