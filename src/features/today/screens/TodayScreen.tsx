import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { Plan } from '@/domain/plan';
import { instantAt, shiftDay } from '@/domain/time';
import type { TabProps } from '@/navigation/routes';
import { useToday, useWords } from '@/stores/hooks';
import { useAnswersFor, usePlansBetween } from '@/stores/planHooks';
import { AddButton } from '../components/AddButton';
import { DayView } from '../components/DayView';
import { TodayHeader } from '../components/TodayHeader';
import { TodayNotices } from '../components/TodayNotices';
import { useShownDay } from '../hooks/useShownDay';

/** Asks the server about a day beyond the alert window, once that day has been drawn. */
function MissingAnswers({ plans }: { plans: Plan[] }): null {
  useAnswersFor(useDeferredValue(plans, []).map(({ trip }) => trip));
  return null;
}

export function TodayScreen({ route }: TabProps<'Today'>): ReactNode {
  const { navigate } = useNavigation();
  const { zone } = useWords();
  const today = useToday();
  const { day, focusAt, showDay } = useShownDay(route.params);
  const [dayStart, dayEnd] = [day, shiftDay(day, 1)].map((it) => instantAt(it, 0, zone));
  const add = useLatestCallback(() => navigate('Editor', { day }));
  const plans = usePlansBetween(dayStart, dayEnd);

  return (
    <View style={styles.screen}>
      <DayView
        header={<TodayHeader day={day} plans={plans} onDay={showDay} />}
        notices={<TodayNotices plans={plans} />}
        plans={plans}
        dayStart={dayStart}
        dayEnd={dayEnd}
        focusAt={focusAt}
      />
      <AddButton onPress={add} />
      {day >= today && <MissingAnswers plans={plans} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
