import {
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
} from '@react-navigation/bottom-tabs';
import {PlatformPressable} from '@react-navigation/elements';
import type {ReactElement} from 'react';
import type {GestureResponderEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {syncRequested, useAppDispatch} from '../store';
import {themed, touchTarget, usePalette} from '../stylesheets';
import {AccountStack} from './account';
import {DevicesStack} from './devices';
import {useFormat} from './format';
import {GearStack} from './gear';
import {Icon, isSecondTap} from './generic';
import type {TabRoutes} from './navigation';
import {CommunityStack, LogbookStack} from './stacks';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabs = [
  {name: 'LogbookTab', label: 'logbook', icon: 'logbook', stack: LogbookStack},
  {name: 'DevicesTab', label: 'devices', icon: 'computer', stack: DevicesStack},
  {
    name: 'CommunityTab',
    label: 'community',
    icon: 'community',
    stack: CommunityStack,
  },
  {name: 'GearTab', label: 'gear', icon: 'cylinder', stack: GearStack},
  {name: 'AccountTab', label: 'account', icon: 'person', stack: AccountStack},
] as const;

const barHeight = 58;

const TabButton = ({onPress, ...props}: BottomTabBarButtonProps) => (
  <PlatformPressable
    {...props}
    onPress={event => {
      if (isSecondTap(event as GestureResponderEvent)) {
        event.preventDefault();
      } else {
        onPress?.(event);
      }
    }}
  />
);

export const Tabs = (): ReactElement => {
  const {t} = useFormat();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenListeners={{focus: () => dispatch(syncRequested())}}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarButton: TabButton,
        // Five labels can't grow; iOS enlarges one on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, {height: barHeight + bottom}],
        tabBarLabelStyle: styles.label,
        tabBarItemStyle: styles.item,
        tabBarActiveTintColor: palette.onBrand,
        tabBarInactiveTintColor: palette.onBrand,
        tabBarActiveBackgroundColor: palette.brandPale,
      }}>
      {tabs.map(({name, label, icon, stack}) => (
        <Tab.Screen
          key={name}
          name={name}
          component={stack}
          options={{
            title: t(`common.tabs.${label}`),
            tabBarAccessibilityLabel: t(`common.tabs.${label}`),
            tabBarIcon: ({color}) => (
              <Icon name={icon} size={26} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
};

const useStyles = themed(palette => ({
  bar: {backgroundColor: palette.brand, borderTopWidth: 0},
  // A tab is as wide as its label needs, and shares the rest.
  item: {flexBasis: 'auto', minWidth: touchTarget},
  label: {fontSize: 11, fontWeight: '600', marginHorizontal: -3, maxWidth: 120},
}));
