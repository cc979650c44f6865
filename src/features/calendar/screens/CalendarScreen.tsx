import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/Button';
import { MonthArrows } from '@/components/calendar/MonthArrows';
import { Pages } from '@/components/calendar/Pages';
import { Swipe } from '@/components/calendar/Swipe';
import { Card } from '@/components/Card';
import { LargeTitle } from '@/components/Headers';
import { Screen } from '@/components/Screen';
import { monthOf, shiftMonth } from '@/domain/months';
import type { Day } from '@/domain/time';
import { useToday, useWords } from '@/stores/hooks';
import { useDeferredInputs } from '@/stores/planHooks';
import { space } from '@/theme/tokens';
import { HolidayList } from '../components/HolidayList';
import { MonthPage } from '../components/MonthPage';
import { UpNextCard } from '../components/UpNextCard';

export function CalendarScreen(): ReactNode {
  const { t, date } = useWords();
  const thisMonth = monthOf(useToday());
  // A pick lasts until the real month turns.
  const [picked, setPicked] = useState({ during: thisMonth, month: thisMonth });
  const month = picked.during === thisMonth ? picked.month : thisMonth;
  const setMonth = (next: Day): void => setPicked({ during: thisMonth, month: next });
  const near = useMemo(
    () => [shiftMonth(month, 1), shiftMonth(month, -1), thisMonth],
    [month, thisMonth],
  );
  const { appointments } = useDeferredInputs();
  const draw = useCallback(
    (page: Day) => <MonthPage month={page} appointments={appointments} />,
    [appointments],
  );

  return (
    <Screen
      header={
        <LargeTitle title={date(month, 'month')}>
          {month !== thisMonth && (
            <IconButton
              icon="calendar-today"
              size={22}
              label={t('calendar.thisMonth')}
              onPress={() => setMonth(thisMonth)}
            />
          )}
          <MonthArrows month={month} onChange={setMonth} />
        </LargeTitle>
      }
    >
      <Swipe onTurn={(step) => setMonth(shiftMonth(month, step))}>
        <Card style={styles.grid}>
          <Pages shown={month} near={near} draw={draw} />
        </Card>
      </Swipe>
      <UpNextCard />
      <HolidayList month={useDeferredValue(month)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { padding: space.xs } });
