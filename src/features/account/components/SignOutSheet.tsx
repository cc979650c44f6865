import { useState, type ReactNode } from 'react';
import { useCore, useToast, useWords } from '@/stores/hooks';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks a second time if the phone holds changes that the account lacks. */
export function SignOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const { account } = useCore().social;
  const { t } = useWords();
  const toast = useToast();
  const [count, setCount] = useState(0);

  async function signOut(discard: boolean): Promise<void> {
    const { unsent } = await account.signOut({ discard });
    if (unsent > 0) return setCount(unsent);
    toast({ text: t('account.signedOut') });
  }

  if (count === 0) {
    return (
      <ConfirmSheet
        title={t('account.signOutTitle')}
        text={t('account.signOutText')}
        choices={[{ label: t('account.signOut'), run: () => signOut(false) }]}
        onClose={onClose}
      />
    );
  }
  // The safe choice takes the place of "Sign out", where a second tap would land.
  return (
    <ConfirmSheet
      title={t('account.unsentTitle', { count })}
      text={t('account.unsentText')}
      choices={[
        { label: t('account.discard'), run: () => signOut(true) },
        { label: t('common.retry'), kind: 'primary', run: () => signOut(false) },
      ]}
      onClose={onClose}
    />
  );
}
