import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {ReactElement, ReactNode} from 'react';
import {Platform} from 'react-native';
import {usePalette} from '../../stylesheets';
import {useFormat} from '../format';
import {IconButton} from '../generic';
import type {Routes} from './routes';

export const Stack = createNativeStackNavigator<Routes>();

/** A stack under the blue header. */
export const BlueStack = ({children}: {children: ReactNode}): ReactElement => {
  const {t} = useFormat();
  const palette = usePalette();
  const header: NativeStackNavigationOptions = {
    headerStyle: {backgroundColor: palette.brand},
    headerTintColor: palette.onBrand,
    headerTitleAlign: 'center',
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    // Its menu would skip the question about unsaved edits.
    headerBackButtonMenuEnabled: false,
  };
  return (
    <Stack.Navigator
      screenOptions={({navigation}) => ({
        ...header,
        // The browser's stock back button is small, and speaks only English.
        ...(Platform.OS === 'web' && {
          headerLeft: ({canGoBack}) =>
            canGoBack && (
              <IconButton
                icon="back"
                colour="onBrand"
                label={t('common.back')}
                onPress={navigation.goBack}
              />
            ),
        }),
      })}>
      {children}
    </Stack.Navigator>
  );
};
