import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { useWords } from '@/stores/hooks';
import { useWaitingThisWeek } from '../hooks/useWaiting';

export function WaitingNotice(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const count = useWaitingThisWeek();
  if (count === 0) return null;
  const open = {
    label: t('importing.waiting.open'),
    onPress: () => navigation.navigate('Import', { show: 'waiting' }),
  };
  return (
    <Notice
      icon="map-marker-question"
      text={t('importing.waiting.notice', { count })}
      actions={[open]}
    />
  );
}
