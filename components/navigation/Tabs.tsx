import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themed, usePalette} from '../../stylesheets';
import {AccountStack} from '../account';
import {CommunityStack} from '../community';
import {DevicesStack} from '../devices';
import {GearStack} from '../gear';
import {Icon} from '../generic';
import {LogbookStack} from '../logbook';
import type {TabRoutes} from './routes';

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

export const Tabs = (): ReactElement => {
  const {t} = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        // Five labels can't grow; iOS enlarges one on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, {height: barHeight + bottom}],
        tabBarLabelStyle: styles.label,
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
  label: {fontSize: 11, fontWeight: '600', marginHorizontal: -5, maxWidth: 120},
}));
