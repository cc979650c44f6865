import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import type { Appointment } from '@/domain/appointment';
import type { Day } from '@/domain/time';
import type { TabProps } from '@/navigation/routes';
import { useToday, useWords } from '@/stores/hooks';
import { useMonthOccurrences } from '../hooks/useMonthOccurrences';
import { DayMarks } from './DayMarks';

interface Props {
  month: Day;
  appointments: readonly Appointment[];
}

export const MonthPage = memo(function MonthPage({ month, appointments }: Props): ReactNode {
  const { navigate } = useNavigation<TabProps<'Calendar'>['navigation']>();
  const { t } = useWords();
  const today = useToday();
  const byDay = useMonthOccurrences(appointments, month);
  return (
    <MonthGrid
      month={month}
      highlighted={today}
      cellHeight={72}
      onPress={(day) => navigate('Today', { day: day === today ? undefined : day })}
      detailOf={(day) => {
        const occurrences = byDay.get(day) ?? [];
        const { length: count } = occurrences;
        return {
          view: <DayMarks day={day} occurrences={occurrences} />,
          spoken: count > 0 ? t('today.count', { count }) : undefined,
        };
      }}
    />
  );
});
