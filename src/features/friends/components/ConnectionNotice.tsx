import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { AccountNotice, useConnection } from '@/features/account';
import { useCore, useWords } from '@/stores/hooks';

export function ConnectionNotice(): ReactNode {
  const { sync } = useCore().social;
  const { t } = useWords();
  const connection = useConnection();
  if (connection === 'offline')
    return <Notice icon="cloud-off-outline" text={t('account.offline')} />;
  if (connection !== 'lost') return <AccountNotice />;
  return (
    <Notice
      tone="warning"
      icon="cloud-alert"
      text={t('account.unreachable')}
      actions={[{ label: t('common.retry'), onPress: sync.retry }]}
    />
  );
}
