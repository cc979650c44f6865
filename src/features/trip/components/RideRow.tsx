import type { ReactNode } from 'react';
import { LineBadge } from '@/components/LineBadge';
import { Row } from '@/components/Row';
import type { Leg } from '@/domain/travel';
import { rideText } from '@/i18n/trips';
import { useWords } from '@/stores/hooks';

export function RideRow({ ride }: { ride: Leg }): ReactNode {
  const words = useWords();
  const towards = ride.towards && words.t('detail.towards', { name: words.name(ride.towards) });
  return (
    <Row
      leading={<LineBadge ride={ride} size={30} />}
      title={rideText(ride, words)}
      subtitle={towards}
    />
  );
}
