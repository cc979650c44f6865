import type { ReactNode } from 'react';
import type { Provider } from '@/api/schemas/account';
import { Sheet } from '@/components/Sheet';
import { useCore, useToast, useWords } from '@/stores/hooks';
import { useAction } from '../hooks/useAction';
import { ProviderButton } from './ProviderButton';

export function SignInSheet({ onClose }: { onClose(): void }): ReactNode {
  const { account } = useCore().social;
  const { t } = useWords();
  const toast = useToast();
  const signIn = useAction(async (provider: Provider) => {
    // Either way the sheet closes, since it would cover the toast.
    await account.signIn(provider).finally(onClose);
    toast({ text: t('account.signedIn', { provider: t(`account.provider.${provider}`) }) });
  });
  return (
    <Sheet title={t('account.signIn')} text={t('account.signInText')} onClose={onClose}>
      {account.providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          busy={signIn.input === provider}
          disabled={signIn.busy}
          onPress={() => signIn.run(provider)}
        />
      ))}
    </Sheet>
  );
}
