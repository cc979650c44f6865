import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import type { Outcome, Step } from '@/domain/importing/plan';
import type { Instant } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { radius, space } from '@/theme/tokens';
import { OUTCOME_LOOKS } from '../outcomes';
import { useWhenText } from '../hooks/useWhenText';

export interface PreviewEntry extends Pick<Step, 'event' | 'place'> {
  outcome: Outcome;
  start: Instant;
}

export function PreviewRow({ outcome, event, place, start }: PreviewEntry): ReactNode {
  const { t, name, address } = useWords();
  const where = place ? [name(place), address(place)].filter(Boolean).join(' · ') : event.location;
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <Text variant="strong" style={styles.title}>
          {event.title}
        </Text>
        <Chip {...OUTCOME_LOOKS[outcome]} label={t(`importing.outcome.${outcome}`)} />
      </View>
      <Text variant="caption">{useWhenText(event, start)}</Text>
      <Text variant="caption" muted numberOfLines={2}>
        {where || t('importing.waiting.noLocation')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, marginBottom: space.sm, paddingVertical: space.md, borderRadius: radius.md },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
