import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Platform } from '@/services/platform';

// Left alone, the library polls a Google address every minute on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

// iOS does not report a change that came while the app was suspended.
AppState.addEventListener('change', (state) => {
  if (state === 'active') void NetInfo.refresh();
});

export const network: Platform['network'] = NetInfo;
