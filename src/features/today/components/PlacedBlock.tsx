import { useNavigation } from '@react-navigation/native';
import equal from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import type { Block } from '../layout';
import { AppointmentBlock } from './AppointmentBlock';
import type { BlockProps } from './blockProps';
import { LeadInBlock } from './LeadInBlock';

/** Compared in depth, because one new travel answer remakes every plan and changes one. */
export const PlacedBlock = memo(function PlacedBlock({
  kind,
  ...props
}: Omit<BlockProps, 'onPress'> & Pick<Block, 'kind'>): ReactNode {
  const { navigate } = useNavigation();
  const onPress = (): void => navigate('Detail', { occurrenceId: props.plan.occurrence.id });
  return kind === 'appointment' ? (
    <AppointmentBlock {...props} onPress={onPress} />
  ) : (
    <LeadInBlock {...props} kind={kind} onPress={onPress} />
  );
}, equal);
