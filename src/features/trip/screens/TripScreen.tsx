import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BasisChip } from '@/components/BasisChip';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Hero } from '@/components/Headers';
import { MODE_ICONS } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { firstRide } from '@/domain/plan';
import { Participants } from '@/features/sharing';
import { wayText } from '@/i18n/trips';
import type { StackProps } from '@/navigation/routes';
import { useWords } from '@/stores/hooks';
import { usePlan } from '@/stores/planHooks';
import { usePalette } from '@/theme/ThemeProvider';
import { space, TARGET } from '@/theme/tokens';
import { Countdown } from '../components/Countdown';
import { LateStartNotice } from '../components/LateStartNotice';
import { PackingList } from '../components/PackingList';
import { RideRow } from '../components/RideRow';
import { RunningLateCard } from '../components/RunningLateCard';
import { StatusButton } from '../components/StatusButton';
import { useLateStart } from '../hooks/useLateStart';
import { useStep } from '../hooks/useStep';

export function TripScreen({ route, navigation }: StackProps<'Trip'>): ReactNode {
  const words = useWords();
  const { header } = usePalette();
  const step = useStep(usePlan(route.params.occurrenceId));
  const lateStart = useLateStart(step);
  const isOver = !step;
  useEffect(() => {
    if (isOver) navigation.popTo('Tabs');
  }, [isOver, navigation]);
  if (!step) return <Screen />;

  const { t } = words;
  const { plan, phase } = step;
  const { title, start, place } = plan.occurrence;
  const ride = firstRide(plan.route);
  const hero = (
    <Hero>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-down"
          color={header.text}
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <Text
          variant="strong"
          role="heading"
          center
          numberOfLines={2}
          maxScale={1.5}
          color={header.text}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <Countdown step={step} />
    </Hero>
  );
  return (
    <Screen hero={hero} footer={<StatusButton plan={plan} />}>
      {lateStart && <LateStartNotice {...lateStart} />}
      <RunningLateCard step={step} />
      {phase !== 'leave' && phase !== 'moving' && (
        <Card
          list
          title={t(ride ? 'trip.toCatch' : 'common.gettingThere')}
          accessory={<BasisChip plan={plan} />}
        >
          {ride ? (
            <RideRow ride={ride} />
          ) : (
            <Row icon={MODE_ICONS[plan.occurrence.choices.mode]} title={wayText(plan, words)} />
          )}
        </Card>
      )}
      {phase !== 'moving' && <PackingList plan={plan} />}
      <Participants occurrence={plan.occurrence} />
      <Card list>
        <Row
          icon="map-marker-path"
          title={t('trip.wholePlan')}
          subtitle={t('alerts.starts', { time: words.clock(start), place: words.name(place) })}
          onPress={() => navigation.replace('Detail', route.params)}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.md,
    paddingRight: TARGET,
  },
  title: { flex: 1 },
});
