import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {inOpeningUnits} from '../format';
import {Stack} from '../navigation/Stack';
import {LoggedDive} from './detail/LoggedDive';
import {DiveImport} from './DiveImport';
import {DiveEditor} from './editor/DiveEditor';
import {Logbook} from './Logbook';

const DiveEditorForm = inOpeningUnits(DiveEditor);

export const diveScreens = (t: TFunction): ReactElement => (
  <Stack.Group>
    <Stack.Screen
      name="Logbook"
      component={Logbook}
      options={{title: t('common.tabs.logbook')}}
    />
    <Stack.Screen name="LoggedDive" component={LoggedDive} />
    <Stack.Screen
      name="DiveEditor"
      component={DiveEditorForm}
      options={({route}) => ({
        title: t(`logbook.editor.${route.params ? 'editTitle' : 'newTitle'}`),
      })}
    />
  </Stack.Group>
);

export const importScreens = (): ReactElement => (
  <Stack.Screen
    name="DiveImport"
    component={DiveImport}
    options={{headerShown: false, gestureEnabled: false}}
  />
);
