import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { Occurrence } from '@/domain/occurrences';
import { ConfirmSheet, NameSheet, useSession } from '@/features/account';
import { startText } from '@/services/friends/noticeText';
import { revealsHome } from '@/services/friends/sharing';
import { useCore, useSettings, useWords } from '@/stores/hooks';
import { useFontScale } from '@/theme/ThemeProvider';
import { DragSheet } from './DragSheet';
import { OPTION_HEIGHT } from './FriendOption';
import { FriendPicker } from './FriendPicker';

/** The heading, the button and the home bar. */
const AROUND_LIST = 210;

interface Props {
  occurrence: Occurrence;
  onClose(): void;
}

function ShareSteps({ occurrence, onClose }: Props): ReactNode {
  const { social } = useCore();
  const { navigate } = useNavigation();
  const words = useWords();
  const { t } = words;
  const { home } = useSettings();
  const { profile } = useSession();
  const fontScale = useFontScale();
  const friends = useStore(social.friends.contacts).filter((it) => it.standing === 'friend');
  const [allowsHome, setAllowsHome] = useState(false);
  const { appointment, title, start } = occurrence;

  if (!social.available) {
    return (
      <Sheet
        title={t('friends.unavailable')}
        text={t('friends.unavailableText')}
        onClose={onClose}
      />
    );
  }
  if (!profile) return <NameSheet onClose={onClose} />;
  if (friends.length === 0) {
    const openFriends = (): void => {
      onClose();
      navigate('Tabs', { screen: 'Friends' }, { pop: true });
    };
    return (
      <Sheet title={t('friends.empty')} text={t('friends.emptyText')} onClose={onClose}>
        <Button label={t('friends.share.addFriends')} onPress={openFriends} />
      </Sheet>
    );
  }
  if (!allowsHome && revealsHome(appointment, home)) {
    const run = (): void => setAllowsHome(true);
    return (
      <ConfirmSheet
        title={t('friends.share.home')}
        text={t('friends.share.homeText')}
        choices={[{ label: t('friends.share.homeConfirm'), kind: 'primary', run }]}
        onClose={onClose}
      />
    );
  }
  const when = appointment.event.repeat ? t('friends.share.series') : startText(start, words);
  return (
    <DragSheet
      title={t('friends.share.title')}
      subtitle={`${when} · ${title}`}
      height={(AROUND_LIST + friends.length * OPTION_HEIGHT) * fontScale}
      onClose={onClose}
    >
      <FriendPicker occurrence={occurrence} friends={friends} onSent={onClose} />
    </DragSheet>
  );
}

/** Each opening starts afresh, with nobody picked. */
export function ShareSheet({ visible, ...props }: Props & { visible: boolean }): ReactNode {
  return visible && <ShareSteps {...props} />;
}
