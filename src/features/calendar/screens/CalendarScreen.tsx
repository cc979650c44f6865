import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/Button';
import { MonthArrows } from '@/components/calendar/MonthArrows';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { Swipe } from '@/components/calendar/Swipe';
import { Card } from '@/components/Card';
import { LargeTitle } from '@/components/Headers';
import { Screen } from '@/components/Screen';
import { monthOf, shiftMonth } from '@/domain/months';
import type { TabProps } from '@/navigation/routes';
import { useToday, useWords } from '@/stores/hooks';
import { space } from '@/theme/tokens';
import { DayMarks } from '../components/DayMarks';
import { HolidayList } from '../components/HolidayList';
import { UpNextCard } from '../components/UpNextCard';
import { useMonthOccurrences } from '../hooks/useMonthOccurrences';

export function CalendarScreen({ navigation }: TabProps<'Calendar'>): ReactNode {
  const { t, date } = useWords();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const byDay = useMonthOccurrences(month);

  return (
    <Screen
      header={
        <LargeTitle title={date(month, 'month')}>
          {month !== monthOf(today) && (
            <IconButton
              icon="calendar-today"
              size={22}
              label={t('calendar.thisMonth')}
              onPress={() => setMonth(monthOf(today))}
            />
          )}
          <MonthArrows month={month} onChange={setMonth} />
        </LargeTitle>
      }
    >
      <Swipe onTurn={(step) => setMonth(shiftMonth(month, step))}>
        <Card style={styles.grid}>
          <MonthGrid
            month={month}
            highlighted={today}
            cellHeight={72}
            onPress={(day) =>
              navigation.navigate('Today', { day: day === today ? undefined : day })
            }
            detailOf={(day) => {
              const occurrences = byDay.get(day) ?? [];
              return {
                view: <DayMarks day={day} occurrences={occurrences} />,
                spoken:
                  occurrences.length > 0
                    ? t('today.count', { count: occurrences.length })
                    : undefined,
              };
            }}
          />
        </Card>
      </Swipe>
      <UpNextCard />
      <HolidayList month={useDeferredValue(month)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { padding: space.xs } });
