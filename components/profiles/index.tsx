import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {inOpeningUnits} from '../format';
import {Stack} from '../navigation';
import {ProfileEditor} from './ProfileEditor';
import {ProfileList} from './ProfileList';
import {ShareProfile} from './ShareProfile';

const Editor = inOpeningUnits(ProfileEditor);

export const profileListScreen = (t: TFunction): ReactElement => (
  <Stack.Screen
    name="Profiles"
    component={ProfileList}
    options={{title: t('profiles.title')}}
  />
);

/** These cover the tab bar. */
export const profileScreens = (t: TFunction): ReactElement => (
  <Stack.Group>
    <Stack.Screen
      name="ProfileEditor"
      component={Editor}
      options={{title: ''}}
    />
    <Stack.Screen
      name="ShareProfile"
      component={ShareProfile}
      options={{title: t('profiles.share')}}
    />
  </Stack.Group>
);
