import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TitleBar } from '@/components/Headers';
import { Screen } from '@/components/Screen';
import { isAttending, type Choices } from '@/domain/appointment';
import type { Occurrence } from '@/domain/occurrences';
import type { StackProps } from '@/navigation/routes';
import { nextOccurrence } from '@/services/friends/sharing';
import { useCore, useNow, useToast, useWords } from '@/stores/hooks';
import { usePlanInputs } from '@/stores/planHooks';
import { OpenInvitation } from '../components/OpenInvitation';

export function InvitationScreen({ navigation, route }: StackProps<'Invitation'>): ReactNode {
  const { appointmentId } = route.params;
  const { social, track } = useCore();
  const { t } = useWords();
  const toast = useToast();
  const now = useNow();
  const appointment = usePlanInputs().appointments.find(({ id }) => id === appointmentId);
  // A declined one stays on screen while the screen slides away.
  const [declined, setDeclined] = useState<Occurrence>();
  const isOpen = appointment && appointment.invite?.state !== 'declined';
  const occurrence = isOpen ? nextOccurrence(appointment, now) : declined;

  // Accepted here, or earlier, or on another phone.
  const occurrenceId = appointment && isAttending(appointment) ? occurrence?.id : undefined;
  useEffect(() => {
    if (occurrenceId) navigation.replace('Detail', { occurrenceId });
  }, [navigation, occurrenceId]);

  async function accept(choices: Partial<Choices>): Promise<void> {
    await social.sharing.accept(appointmentId, choices);
    toast({ text: t('friends.invitation.accepted') });
  }

  async function decline(): Promise<void> {
    setDeclined(occurrence);
    await social.sharing.decline(appointmentId);
    toast({ text: t('friends.invitation.declined') });
    if (navigation.isFocused()) navigation.goBack();
  }

  return occurrence ? (
    <OpenInvitation
      key={appointmentId}
      occurrence={occurrence}
      onAccept={(choices) => track(accept(choices))}
      onDecline={() => track(decline())}
      onBack={navigation.goBack}
    />
  ) : (
    <Screen header={<TitleBar title={t('friends.invitation.title')} onBack={navigation.goBack} />}>
      <EmptyState
        icon="email-off-outline"
        tone="neutral"
        title={t('friends.invitation.gone')}
        text={t('friends.invitation.goneText')}
      >
        <Button kind="soft" label={t('common.close')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
