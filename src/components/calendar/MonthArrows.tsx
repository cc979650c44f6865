import type { ReactNode } from 'react';
import { shiftMonth } from '@/domain/months';
import type { Day } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { IconButton } from '../Button';

export function MonthArrows({
  month,
  onChange,
}: {
  month: Day;
  onChange(month: Day): void;
}): ReactNode {
  const { t } = useWords();
  return (
    <>
      <IconButton
        repeats
        icon="chevron-left"
        label={t('common.previousMonth')}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <IconButton
        repeats
        icon="chevron-right"
        label={t('common.nextMonth')}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </>
  );
}
