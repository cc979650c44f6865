import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CalendarScreen } from '@/features/calendar';
import { DetailScreen } from '@/features/detail';
import { EditorScreen } from '@/features/editor';
import { FriendsScreen } from '@/features/friends';
import { ImportScreen } from '@/features/importing';
import { OnboardingScreen } from '@/features/onboarding';
import { PaceScreen } from '@/features/pace';
import { AlertCheckScreen, SettingsScreen, SourcesScreen } from '@/features/settings';
import { InvitationScreen } from '@/features/sharing';
import { TodayScreen } from '@/features/today';
import { TripScreen } from '@/features/trip';
import { useCore } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { useLinks } from './useLinks';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();
const OWN_HEADERS = { headerShown: false };

function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={OWN_HEADERS} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Friends" component={FriendsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigator(): ReactNode {
  const hasHome = useStore(useCore().settings.store, ({ home }) => home !== null);
  const { dark, background } = usePalette();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isReady, setReady] = useState(false);
  useLinks(navigation, isReady && hasHome);
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background } };
  }, [dark, background]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={OWN_HEADERS}>
        {hasHome ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Detail" component={DetailScreen} />
            <Stack.Screen name="Invitation" component={InvitationScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Pace" component={PaceScreen} />
            <Stack.Screen name="AlertCheck" component={AlertCheckScreen} />
            <Stack.Screen name="Sources" component={SourcesScreen} />
            <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
              <Stack.Screen name="Editor" component={EditorScreen} />
              <Stack.Screen name="Trip" component={TripScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
