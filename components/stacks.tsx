// Screens of several features that share a tab, and that the root stack holds too.

import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {benefitScreens} from './benefits';
import {postScreens} from './community';
import {useFormat} from './format';
import {diveScreens} from './logbook';
import {BlueStack} from './navigation';
import {peopleScreens} from './people';
import {progressScreens} from './progress';
import {spotScreens} from './spots';
import {tipScreens} from './tips';

export const logbookScreens = (t: TFunction): ReactElement => (
  <>
    {diveScreens(t)}
    {progressScreens(t)}
  </>
);

export const communityScreens = (t: TFunction): ReactElement => (
  <>
    {postScreens(t)}
    {spotScreens(t)}
    {tipScreens(t)}
    {peopleScreens(t)}
    {benefitScreens(t)}
  </>
);

export const LogbookStack = (): ReactElement => (
  <BlueStack>{logbookScreens(useFormat().t)}</BlueStack>
);

export const CommunityStack = (): ReactElement => (
  <BlueStack>{communityScreens(useFormat().t)}</BlueStack>
);
