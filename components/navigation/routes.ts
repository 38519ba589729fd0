import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {AccountRoutes} from '../account/routes';
import type {CommunityRoutes} from '../community/routes';
import type {DeviceRoutes} from '../devices/routes';
import type {LogbookRoutes} from '../logbook/routes';

type FeatureRoutes = AccountRoutes &
  CommunityRoutes &
  DeviceRoutes &
  LogbookRoutes;

export type TabRoutes = Record<
  'LogbookTab' | 'DevicesTab' | 'CommunityTab' | 'GearTab' | 'AccountTab',
  NavigatorScreenParams<FeatureRoutes> | undefined
>;

/** Every screen. One that its stack lacks is looked for in the root stack. */
export type Routes = FeatureRoutes & {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const useAppNavigation = (): NativeStackNavigationProp<Routes> =>
  useNavigation();
