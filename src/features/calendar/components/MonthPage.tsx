import { useNavigation } from '@react-navigation/native';
import equal from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import type { Appointment } from '@/domain/appointment';
import type { Day } from '@/domain/time';
import type { TabProps } from '@/navigation/routes';
import { useToday, useWords } from '@/stores/hooks';
import { useMonthColors, type ColorsByDay } from '../hooks/useMonthColors';
import { DayMarks } from './DayMarks';

/** Compared in depth, because reading another month from the disk leaves this one as it was. */
const MarkedGrid = memo(function MarkedGrid({
  month,
  byDay,
}: {
  month: Day;
  byDay: ColorsByDay;
}): ReactNode {
  const { navigate } = useNavigation<TabProps<'Calendar'>['navigation']>();
  const { t } = useWords();
  const today = useToday();
  return (
    <MonthGrid
      month={month}
      highlighted={today}
      cellHeight={72}
      onPress={(day) => navigate('Today', { day: day === today ? undefined : day })}
      detailOf={(day) => {
        const colors = byDay[day] ?? [];
        const count = colors.length;
        return {
          view: <DayMarks day={day} colors={colors} />,
          spoken: count > 0 ? t('today.count', { count }) : undefined,
        };
      }}
    />
  );
}, equal);

interface Props {
  month: Day;
  appointments: readonly Appointment[];
}

export function MonthPage({ month, appointments }: Props): ReactNode {
  return <MarkedGrid month={month} byDay={useMonthColors(appointments, month)} />;
}
