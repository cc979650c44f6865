import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/api/queryClient';
import { Navigator } from '@/navigation/Navigator';
import { Shell } from '@/navigation/Shell';
import type { Core } from '@/services/core';
import { CoreContext } from '@/stores/hooks';
import { ThemeProvider } from '@/theme/ThemeProvider';

export default function App({ core }: { core: Core }): ReactNode {
  return (
    <CoreContext value={core}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <Shell>
                <Navigator />
              </Shell>
            </ThemeProvider>
          </QueryClientProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </CoreContext>
  );
}
