import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { minutesBetween } from '@/domain/late';
import type { Occurrence } from '@/domain/occurrences';
import { floorToMinute } from '@/domain/time';
import { Avatar, ConfirmSheet } from '@/features/account';
import type { Words } from '@/i18n/words';
import type { Companion } from '@/services/friends/companions';
import { useCore, useWords } from '@/stores/hooks';
import { companionChip } from '../chips';

interface Props {
  companion: Companion;
  occurrence: Occurrence;
}

function subtitleOf({ companion, occurrence }: Props, words: Words): string | undefined {
  const { t, clock, duration } = words;
  const { eta, isOwner } = companion;
  if (eta === null) return isOwner ? t('friends.people.owner') : undefined;
  const late = minutesBetween(occurrence.start, floorToMinute(eta));
  return late > 0
    ? t('friends.people.late', { time: clock(eta), late: duration(late) })
    : t('friends.people.eta', { time: clock(eta) });
}

/** The owner can tap a guest to take them out. */
export function CompanionRow(props: Props): ReactNode {
  const { sharing } = useCore().social;
  const words = useWords();
  const [isAsking, setAsking] = useState(false);
  const { id, name, answer } = props.companion;
  const { appointment } = props.occurrence;
  const canRemove = !appointment.invite && answer !== 'declined';
  const close = (): void => setAsking(false);
  return (
    <>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={subtitleOf(props, words)}
        chevron={false}
        onPress={canRemove ? () => setAsking(true) : undefined}
      >
        <Chip {...companionChip(props.companion, words)} />
      </Row>
      {isAsking && (
        <ConfirmSheet
          title={name}
          text={words.t('friends.people.uninviteText')}
          choices={[
            {
              label: words.t('friends.people.uninvite'),
              run: () => sharing.uninvite(appointment.id, id).then(close),
            },
          ]}
          onClose={close}
        />
      )}
    </>
  );
}
