import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '@/components/Notice';
import { useCore, useWords } from '@/stores/hooks';
import { space } from '@/theme/tokens';
import { useConnection, useSession } from '../hooks/useSession';
import { NameSheet } from './NameForm';
import { SignInSheet } from './SignInSheet';

/** Sync trouble that waiting will not cure. */
export function AccountNotice(): ReactNode {
  const { sync } = useCore().social;
  const { t } = useWords();
  const { provider } = useSession();
  const isSignedOut = useConnection() === 'signedOut';
  const refused = useStore(sync.backlog, (backlog) => backlog.refused);
  const [isFixing, setFixing] = useState(false);
  const close = (): void => setFixing(false);
  return (
    <>
      {(isSignedOut || refused > 0) && (
        <View style={styles.notices}>
          {isSignedOut && (
            <Notice
              tone="warning"
              icon="account-alert"
              text={t(provider ? 'account.expired' : 'account.orphaned')}
              actions={[
                {
                  label: t(provider ? 'account.signIn' : 'account.startAgain'),
                  onPress: () => setFixing(true),
                },
              ]}
            />
          )}
          {refused > 0 && (
            <Notice
              tone="warning"
              icon="cloud-alert"
              text={t('account.refused', { count: refused })}
              actions={[{ label: t('common.retry'), onPress: sync.retry }]}
            />
          )}
        </View>
      )}
      {isFixing &&
        (provider ? (
          <SignInSheet onClose={close} />
        ) : (
          <NameSheet onSaved={close} onClose={close} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({ notices: { gap: space.sm, marginVertical: space.xs } });
