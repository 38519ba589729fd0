import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {Stack} from '../navigation';
import {BenefitsView} from './BenefitsView';
import {TicketEditor} from './TicketEditor';

export const benefitScreens = (t: TFunction): ReactElement => (
  <Stack.Group>
    <Stack.Screen
      name="Benefits"
      component={BenefitsView}
      options={{title: t('benefits.title')}}
    />
    <Stack.Screen
      name="TicketEditor"
      component={TicketEditor}
      options={{title: t('benefits.support')}}
    />
  </Stack.Group>
);
