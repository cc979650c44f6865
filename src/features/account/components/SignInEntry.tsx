import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { useCore, useWords } from '@/stores/hooks';
import { useSession } from '../hooks/useSession';
import { SignInSheet } from './SignInSheet';

/** For someone setting up a new phone, whose account already knows their home. */
export function SignInEntry(): ReactNode {
  const { providers } = useCore().social.account;
  const { t } = useWords();
  const { provider } = useSession();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {providers.length > 0 && !provider && (
        <Button kind="plain" compact label={t('account.returning')} onPress={() => setOpen(true)} />
      )}
      {isOpen && <SignInSheet onClose={() => setOpen(false)} />}
    </>
  );
}
