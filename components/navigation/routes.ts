import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {StarterName} from '../../diving';
import type {
  PostFilter,
  PushableProfile,
  Registration,
  SharedDiveFilter,
  SharedProfile,
  Shop,
  Spot,
} from '../../models';
import type {ProfileInput, PushOrder} from '../../store';

type AccountRoutes = {
  Welcome: undefined;
  Onboarding: undefined;
  Account: undefined;
  AccountEditor: undefined;
};

type CommunityRoutes = {
  Feed: undefined;
  Post: {postId: string};
  Composer:
    {diveId?: string; achievement?: string; spotId?: string} | undefined;
  PostList: {title: string; filter: PostFilter};
  SharedDives: {title: string; filter: SharedDiveFilter};
  SpotsMap: undefined;
  Spot: {spotId: string};
  /** With no spot, a new one. */
  SpotEditor: {spot: Spot} | undefined;
  Tips: undefined;
  Person: {userId: string};
  ShopEditor: {shop: Shop | null};
  BlockedPeople: undefined;
  Benefits: undefined;
  TicketReply: {ticketId: string};
  TicketEditor: {registrations: Registration[]};
};

type DeviceRoutes = {
  Devices: undefined;
  AddDevice: undefined;
  DeviceDetail: {deviceId: string};
  ComputerSettings: {deviceId: string};
  /** From Device Detail, a push goes to that computer. */
  Profiles: {deviceId: string} | undefined;
  ProfileEditor: {deviceId?: string} & (
    | {profileId: string}
    | {shared: SharedProfile}
    | {starter: StarterName}
    | {captureFrom: string}
  );
  ShareProfile: {profile: ProfileInput};
  ChooseComputers: {profile: PushableProfile; deviceId?: string};
  NewFill: undefined;
  Push: {order: PushOrder};
};
type LogbookRoutes = {
  Logbook: undefined;
  LoggedDive: {diveId: string};
  /** With no id, a new dive. */
  DiveEditor: {diveId: string} | undefined;
  DiveImport: {deviceId: string; readRefused?: boolean};
  Progress: undefined;
  /** A profile need not be saved. */
  Simulator: {profile: PushableProfile} | undefined;
  GearList: undefined;
  GearEditor: {gearId: string} | undefined;
};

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
