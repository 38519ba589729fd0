import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {Stack} from '../navigation';
import {BenefitsView} from './BenefitsView';
import {TicketEditor} from './TicketEditor';
import {TicketReplyEditor} from './TicketReplyEditor';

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
    <Stack.Screen
      name="TicketReply"
      component={TicketReplyEditor}
      options={{title: t('benefits.yourReply')}}
    />
  </Stack.Group>
);
