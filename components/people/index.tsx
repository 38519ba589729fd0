import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {Stack} from '../navigation';
import {BlockedPeopleView} from './Blocking';
import {PersonView} from './PersonView';
import {ShopEditor} from './ShopEditor';

export const peopleScreens = (t: TFunction): ReactElement => (
  <Stack.Group>
    <Stack.Screen
      name="Person"
      component={PersonView}
      options={{title: t('people.title')}}
    />
    <Stack.Screen
      name="ShopEditor"
      component={ShopEditor}
      options={{title: t('people.shop.title')}}
    />
    <Stack.Screen
      name="BlockedPeople"
      component={BlockedPeopleView}
      options={{title: t('people.block.list')}}
    />
  </Stack.Group>
);
