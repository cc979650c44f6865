import { useState, type ReactNode } from 'react';
import { useCore, useToast, useWords } from '@/stores/hooks';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks a second time if the phone holds changes that the account lacks. */
export function SignOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const { account } = useCore().social;
  const { t } = useWords();
  const toast = useToast();
  const [count, setCount] = useState(0);
  const discard = count > 0;

  async function run(): Promise<void> {
    const { unsent } = await account.signOut({ discard });
    if (unsent > 0) return setCount(unsent);
    toast({ text: t('account.signedOut') });
  }

  return (
    <ConfirmSheet
      title={discard ? t('account.unsentTitle', { count }) : t('account.signOutTitle')}
      text={t(discard ? 'account.unsentText' : 'account.signOutText')}
      choices={[{ label: t(discard ? 'account.discard' : 'account.signOut'), run }]}
      onClose={onClose}
    />
  );
}
