import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {inOpeningUnits} from '../format';
import {Stack} from '../navigation';
import {SpotEditor} from './SpotEditor';
import {SpotsMapView} from './SpotsMapView';
import {SpotView} from './SpotView';

const SpotEditorForm = inOpeningUnits(SpotEditor);

export const spotScreens = (t: TFunction): ReactElement => (
  <Stack.Group>
    <Stack.Screen
      name="SpotsMap"
      component={SpotsMapView}
      options={{title: t('spots.map')}}
    />
    <Stack.Screen
      name="Spot"
      component={SpotView}
      options={{title: t('spots.spot')}}
    />
    <Stack.Screen
      name="SpotEditor"
      component={SpotEditorForm}
      options={({route}) => ({
        title: t(route.params ? 'spots.edit' : 'spots.add'),
      })}
    />
  </Stack.Group>
);
