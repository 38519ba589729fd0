import type {ReactElement} from 'react';
import {useFormat} from '../format';
import {BlueStack, Stack} from '../navigation/Stack';
import {GearEditor} from './GearEditor';
import {GearList} from './GearList';

export const GearStack = (): ReactElement => {
  const {t} = useFormat();
  return (
    <BlueStack>
      <Stack.Screen
        name="GearList"
        component={GearList}
        options={{title: t('common.tabs.gear')}}
      />
      <Stack.Screen
        name="GearEditor"
        component={GearEditor}
        options={({route}) => ({
          title: t(route.params ? 'gear.editTitle' : 'gear.newTitle'),
        })}
      />
    </BlueStack>
  );
};
