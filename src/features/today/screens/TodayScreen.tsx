import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { instantAt, shiftDay, type Day } from '@/domain/time';
import type { TabProps } from '@/navigation/routes';
import { useToday, useWords } from '@/stores/hooks';
import { useAnswersFor, usePlansBetween } from '@/stores/planHooks';
import { AddButton } from '../components/AddButton';
import { DayView } from '../components/DayView';
import { TodayHeader } from '../components/TodayHeader';
import { TodayNotices } from '../components/TodayNotices';

export function TodayScreen({ route, navigation }: TabProps<'Today'>): ReactNode {
  const { navigate } = useNavigation();
  const { zone } = useWords();
  const today = useToday();
  const day = route.params?.day ?? today;
  const [dayStart, dayEnd] = [day, shiftDay(day, 1)].map((it) => instantAt(it, 0, zone));
  const plans = usePlansBetween(dayStart, dayEnd);
  useAnswersFor(day >= today ? plans.map(({ trip }) => trip) : []);

  // Today is stored as no day at all, so that the screen turns over at midnight.
  const showDay = useCallback(
    (chosen: Day) => navigation.setParams({ day: chosen === today ? undefined : chosen }),
    [navigation, today],
  );

  return (
    <View style={styles.screen}>
      <DayView
        header={<TodayHeader day={day} plans={plans} onDay={showDay} />}
        notices={<TodayNotices plans={plans} />}
        plans={plans}
        dayStart={dayStart}
        dayEnd={dayEnd}
      />
      <AddButton onPress={() => navigate('Editor', { day })} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
