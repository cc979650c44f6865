import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import type { Occurrence } from '@/domain/occurrences';
import { Avatar } from '@/features/account';
import { startText } from '@/services/friends/noticeText';
import { useWords } from '@/stores/hooks';

export function InvitationRow({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { navigate } = useNavigation();
  const words = useWords();
  const { id, invite } = occurrence.appointment;
  const name = invite?.ownerName ?? '';
  return (
    <Row
      leading={<Avatar name={name} />}
      title={occurrence.title}
      subtitle={`${name}\n${startText(occurrence.start, words)}`}
      onPress={() => navigate('Invitation', { appointmentId: id })}
    />
  );
}
