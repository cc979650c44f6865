import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Instant } from '@/domain/time';
import type { Block } from '../layout';
import { AppointmentBlock } from './AppointmentBlock';
import type { BlockProps } from './blockProps';
import { LeadInBlock } from './LeadInBlock';

export type Placed = BlockProps['frame'] & { block: Block };

const PlacedBlock = memo(function PlacedBlock({
  block: { kind, plan },
  ...frame
}: Placed): ReactNode {
  const { navigate } = useNavigation();
  const onPress = (): void => navigate('Detail', { occurrenceId: plan.occurrence.id });
  return kind === 'appointment' ? (
    <AppointmentBlock plan={plan} frame={frame} onPress={onPress} />
  ) : (
    <LeadInBlock kind={kind} plan={plan} frame={frame} onPress={onPress} />
  );
});

/** Keyed by kind and order, so that another day reuses these views. */
export function Blocks({ placed }: { placed: Placed[] }): ReactNode {
  const counts = { prep: 0, travel: 0, appointment: 0 };
  return placed.map((it) => (
    <PlacedBlock key={`${it.block.kind}${counts[it.block.kind]++}`} {...it} />
  ));
}

/** Blocks that start out of view wait until the rest of the day is on screen. */
export function LaterBlocks({
  placed,
  dayStart,
}: {
  placed: Placed[];
  dayStart: Instant;
}): ReactNode {
  const shown = useDeferredValue(placed, []);
  const isStale = useDeferredValue(dayStart) !== dayStart;
  const blocks = useMemo(() => <Blocks placed={shown} />, [shown]);
  return <View style={[styles.layer, isStale && styles.stale]}>{blocks}</View>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  stale: { opacity: 0 },
});
