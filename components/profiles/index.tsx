import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {Stack} from '../navigation/Stack';
import {ProfileEditor} from './ProfileEditor';
import {ProfileList} from './ProfileList';

export const profileScreens = (t: TFunction): ReactElement => (
  <Stack.Group>
    <Stack.Screen
      name="Profiles"
      component={ProfileList}
      options={{title: t('profiles.title')}}
    />
    <Stack.Screen
      name="ProfileEditor"
      component={ProfileEditor}
      options={({route}) => ({
        title: t(
          'profileId' in route.params ? 'profiles.edit' : 'profiles.create',
        ),
      })}
    />
  </Stack.Group>
);
