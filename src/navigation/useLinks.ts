import {
  getActionFromState,
  getStateFromPath,
  StackActions,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { daySchema } from '@/domain/appointment';
import { LINK_PREFIX } from '@/domain/links';
import { useCore } from '@/stores/hooks';
import type { StackRoutes } from './routes';

const PATHS: LinkingOptions<StackRoutes>['config'] = {
  screens: {
    Tabs: {
      screens: {
        Today: { path: 'today/:day?', parse: { day: (text) => daySchema.safeParse(text).data } },
        Friends: { path: 'friend/:code', alias: ['friends'] },
      },
    },
    Detail: 'appointment/:occurrenceId',
    Invitation: 'invitation/:appointmentId',
  },
};

/** Opens the waiting link once there are screens to open it on. */
export function useLinks(navigation: NavigationContainerRef<StackRoutes>, isReady: boolean): void {
  const { links, platform, report } = useCore();
  const waiting = useStore(links, (state) => state.waiting);
  // Asked at each mount: Android answers only once there is a screen, and can open a new one in an
  // old process.
  useEffect(() => {
    platform.linking.getInitialURL().then((url) => url && links.setState({ waiting: url }), report);
  }, [platform, links, report]);
  useEffect(() => {
    if (!isReady || !waiting) return;
    links.setState({ waiting: null });
    try {
      const state = getStateFromPath(waiting.replace(LINK_PREFIX, ''), PATHS);
      if (!state) return;
      const [{ name, params }] = state.routes;
      // A reused screen would keep its open sheet, and so delete or share the wrong appointment.
      const action =
        name === navigation.getCurrentRoute()?.name
          ? StackActions.replace(name, params)
          : getActionFromState(state, PATHS);
      if (action) navigation.dispatch(action);
    } catch {
      // A malformed link from another app leads nowhere.
    }
  }, [isReady, waiting, links, navigation]);
}
