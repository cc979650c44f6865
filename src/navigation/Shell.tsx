import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ToastHost } from '@/components/ToastHost';
import { useCore, useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { useAppFonts } from '@/theme/useAppFonts';

function Failure({
  title,
  text,
  onRetry,
}: {
  title: string;
  text: string;
  onRetry(): unknown;
}): ReactNode {
  const { t } = useWords();
  const { top } = useSafeAreaInsets();
  return (
    <Screen
      header={<View style={{ height: top }} />}
      footer={<Button label={t('common.retry')} onPress={onRetry} style={{ flex: 1 }} />}
    >
      <EmptyState icon="alert-circle-outline" tone="danger" title={title} text={text} />
    </Screen>
  );
}

/** Shows the screens once the store and the fonts are ready, and says so when they cannot be shown. */
export function Shell({ children }: { children: ReactNode }): ReactNode {
  const { db, track, report } = useCore();
  const { t } = useWords();
  const { dark } = usePalette();
  const phase = useStore(db.state, (state) => state.phase);
  const isReady = useAppFonts() && phase !== 'opening';
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  if (phase !== 'open') {
    return (
      <Failure
        title={t('common.storage.title')}
        text={t(`common.storage.${phase}`)}
        onRetry={() => track(db.open())}
      />
    );
  }
  return (
    <ErrorBoundary
      onError={report}
      fallbackRender={({ resetErrorBoundary }) => (
        <Failure
          title={t('common.crash.title')}
          text={t('common.crash.body')}
          onRetry={resetErrorBoundary}
        />
      )}
    >
      <StatusBar style={dark ? 'light' : 'dark'} />
      {children}
      <ToastHost />
    </ErrorBoundary>
  );
}
