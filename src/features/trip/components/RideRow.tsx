import type { ReactNode } from 'react';
import { LineBadge } from '@/components/LineBadge';
import { Row } from '@/components/Row';
import type { Leg } from '@/domain/travel';
import { directionText, rideText } from '@/i18n/trips';
import { useWords } from '@/stores/hooks';

export function RideRow({ ride }: { ride: Leg }): ReactNode {
  const words = useWords();
  return (
    <Row
      leading={<LineBadge ride={ride} size={30} />}
      title={rideText(ride, words)}
      subtitle={directionText(ride, words)}
    />
  );
}
