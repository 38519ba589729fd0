import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {inOpeningUnits} from '../common/useFormat';
import {BlueStack, Stack} from '../navigation/Stack';
import {Progress} from '../progress/Progress';
import {LoggedDive} from './detail/LoggedDive';
import {DiveImport} from './DiveImport';
import {DiveEditor} from './editor/DiveEditor';
import {Logbook} from './Logbook';

const DiveEditorForm = inOpeningUnits(DiveEditor);

const diveScreens = (t: TFunction): ReactElement => (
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
    <Stack.Screen
      name="Progress"
      component={Progress}
      options={{title: t('progress.title')}}
    />
  </Stack.Group>
);

export const logbookScreens = (t: TFunction): ReactElement => (
  <>
    {diveScreens(t)}
    <Stack.Screen
      name="DiveImport"
      component={DiveImport}
      options={{headerShown: false, gestureEnabled: false}}
    />
  </>
);

export const LogbookStack = (): ReactElement => {
  const {t} = useTranslation();
  return <BlueStack>{diveScreens(t)}</BlueStack>;
};
