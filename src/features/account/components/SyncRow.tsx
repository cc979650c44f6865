import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Provider } from '@/api/schemas/account';
import { Row } from '@/components/Row';
import { useCore, useWords } from '@/stores/hooks';
import { useConnection } from '../hooks/useSession';

const LOOKS = {
  live: { icon: 'cloud-check-outline', text: 'current' },
  closed: { icon: 'cloud-sync-outline', text: 'connecting' },
  lost: { icon: 'cloud-off-outline', text: 'offline' },
  offline: { icon: 'cloud-off-outline', text: 'offline' },
} as const;

export function SyncRow({ provider }: { provider: Provider | null }): ReactNode {
  const { t } = useWords();
  const connection = useConnection();
  const count = useStore(useCore().social.sync.backlog, ({ unsent }) => unsent);
  if (connection === 'signedOut') return null;
  if (!provider)
    return (
      count > 0 && <Row icon="cloud-upload-outline" title={t('account.sync.unsent', { count })} />
    );
  const { icon, text } = LOOKS[connection];
  return (
    <Row
      icon={count > 0 ? 'cloud-upload-outline' : icon}
      title={t('account.signedIn', { provider: t(`account.provider.${provider}`) })}
      subtitle={count > 0 ? t('account.sync.unsent', { count }) : t(`account.sync.${text}`)}
    />
  );
}
