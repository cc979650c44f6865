import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Row, RowGroup, SwitchRow } from '@/components/Row';
import { Text } from '@/components/Text';
import { hasNoJourney, type Plan } from '@/domain/plan';
import { modeText } from '@/i18n/trips';
import type { Words } from '@/i18n/words';
import { useCore, useWords } from '@/stores/hooks';
import { radius } from '@/theme/tokens';
import { MAP_HEIGHT, RouteDiagram } from './RouteDiagram';

function basisText({ source, route }: Plan, { t }: Words): string {
  if (source === 'typed' || source === 'cached') return t(`detail.restsOn.${source}`);
  if (route?.caveat === 'farFromStop') return t('detail.restsOn.partly');
  const isOld =
    route?.legs.some(({ kind, approximate }) => kind === 'rail' && approximate) &&
    route.legs.every(({ kind }) => kind !== 'bus');
  return t(`detail.restsOn.${isOld ? 'oldTimetable' : (route?.basis ?? 'distance')}`);
}

function restsOnText(plan: Plan, words: Words): string {
  const { name, date } = words;
  const datasets =
    plan.route?.datasets.map((dataset) => `${name(dataset)} · ${date(dataset.date, 'withYear')}`) ??
    [];
  return [basisText(plan, words), ...datasets].join('\n');
}

export function RouteCard({ plan }: { plan: Plan }): ReactNode {
  const { platform, appointments, track } = useCore();
  const words = useWords();
  const { t } = words;
  const { origin, occurrence, route } = plan;
  const { place, choices } = occurrence;
  const address = (
    <Row icon="map-marker-outline" title={words.name(place)} subtitle={words.address(place)} />
  );
  const fromHome = plan.longGap && choices.startFrom && (
    <SwitchRow
      icon="home-outline"
      title={t('detail.goHomeFirst')}
      value={choices.startFrom === 'home'}
      onChange={(isOn) =>
        track(appointments.choose(occurrence, { startFrom: isOn ? 'home' : 'previous' }, 'this'))
      }
    />
  );
  if (hasNoJourney(plan)) {
    return (
      <Card list>
        {address}
        {fromHome}
      </Card>
    );
  }

  const isSample = route?.datasets.some(({ sample }) => sample);
  const RouteMap = platform.RouteMap ?? RouteDiagram;
  return (
    <Card
      title={t('detail.route')}
      accessory={
        <Text
          variant="label"
          muted
        >{`${modeText(plan, words)} · ${words.duration(plan.travelMinutes)}`}</Text>
      }
    >
      <View
        role="img"
        aria-label={t('detail.routeFromTo', { from: words.name(origin), to: words.name(place) })}
        style={styles.map}
      >
        <RouteMap origin={origin} destination={place} legs={route?.legs ?? []} />
      </View>
      <RowGroup>
        {address}
        {fromHome}
      </RowGroup>
      {isSample && <Notice tone="warning" icon="flask-outline" text={t('detail.sample')} />}
      {route?.busesUncovered && !isSample && (
        <Notice icon="bus-alert" text={t('detail.busesUncovered')} />
      )}
      <Text variant="caption" muted>
        {restsOnText(plan, words)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, borderRadius: radius.md, overflow: 'hidden' },
});
