import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Day, Instant } from '@/domain/time';

export type TabRoutes = {
  Today: { day?: Day; focusAt?: Instant } | undefined;
  Calendar: undefined;
  Friends: { code?: string } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Editor: { day: Day } | { occurrenceId: string };
  Detail: { occurrenceId: string };
  Trip: { occurrenceId: string };
  Invitation: { appointmentId: string };
  Import: { show: 'file' | 'calendars' | 'waiting' };
  Pace: undefined;
  AlertCheck: undefined;
  Sources: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
