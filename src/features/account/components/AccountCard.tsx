import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useCore, useToast, useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { useSession } from '../hooks/useSession';
import { AccountNotice } from './AccountNotice';
import { ConfirmSheet } from './ConfirmSheet';
import { NameSheet } from './NameForm';
import { SignInSheet } from './SignInSheet';
import { SignOutSheet } from './SignOutSheet';
import { SyncRow } from './SyncRow';

export function AccountCard(): ReactNode {
  const { account, available } = useCore().social;
  const { t } = useWords();
  const { danger } = usePalette();
  const toast = useToast();
  const { uid, provider, profile } = useSession();
  const [sheet, setSheet] = useState<'name' | 'signIn' | 'signOut' | 'erase'>();
  const close = (): void => setSheet(undefined);
  const erase = `account.erase.${provider ? 'account' : uid ? 'shared' : 'solo'}` as const;

  async function deleteEverything(): Promise<void> {
    await account.deleteEverything();
    toast({ text: t(`${erase}.done`) });
  }

  return (
    <Card list title={t(available ? 'account.title' : 'account.dataTitle')}>
      {!available && (
        <Text variant="caption" muted>
          {t('account.onPhoneOnly')}
        </Text>
      )}
      <AccountNotice />
      {uid && <SyncRow provider={provider} />}
      {!provider && account.providers.length > 0 && (
        <Row
          icon="login"
          title={t('account.signIn')}
          subtitle={t('account.signInWhy')}
          onPress={() => setSheet('signIn')}
        />
      )}
      {profile && (
        <Row
          icon="account-outline"
          title={t('account.name.label')}
          value={profile.displayName}
          onPress={() => setSheet('name')}
        />
      )}
      {provider && (
        <Row icon="logout" title={t('account.signOut')} onPress={() => setSheet('signOut')} />
      )}
      <Row
        icon="trash-can-outline"
        title={t(`${erase}.action`)}
        color={danger.text}
        onPress={() => setSheet('erase')}
      />

      {sheet === 'name' && <NameSheet onSaved={close} onClose={close} />}
      {sheet === 'signIn' && <SignInSheet onClose={close} />}
      {sheet === 'signOut' && <SignOutSheet onClose={close} />}
      {sheet === 'erase' && (
        <ConfirmSheet
          title={t(`${erase}.title`)}
          text={t(`${erase}.text`)}
          choices={[{ label: t('account.erase.confirm'), run: deleteEverything }]}
          onClose={close}
        />
      )}
    </Card>
  );
}
