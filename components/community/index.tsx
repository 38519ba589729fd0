import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BenefitsView} from '../benefits/BenefitsView';
import {TicketEditor} from '../benefits/TicketEditor';
import {inOpeningUnits} from '../common/useFormat';
import {BlueStack, Stack} from '../navigation/Stack';
import {PersonView} from '../people/PersonView';
import {ShopEditor} from '../people/ShopEditor';
import {SpotEditor} from '../spots/SpotEditor';
import {SpotsMapView} from '../spots/SpotsMapView';
import {SpotView} from '../spots/SpotView';
import {TipsView} from '../tips/TipsView';
import {ComposerView} from './ComposerView';
import {FeedView} from './FeedView';
import {PostListView} from './PostLists';
import {PostView} from './PostView';
import {SharedDivesView} from './SharedDives';

const SpotEditorForm = inOpeningUnits(SpotEditor);

type Titled = {route: {params: {title: string}}};
const titleOfRoute = ({route}: Titled) => ({title: route.params.title});

export const communityScreens = (t: TFunction): ReactElement => (
  <Stack.Group>
    <Stack.Screen
      name="Feed"
      component={FeedView}
      options={{title: t('common.tabs.community')}}
    />
    <Stack.Screen
      name="Post"
      component={PostView}
      options={{title: t('community.post.title')}}
    />
    <Stack.Screen
      name="Composer"
      component={ComposerView}
      options={{title: t('community.composer.title')}}
    />
    <Stack.Screen
      name="PostList"
      component={PostListView}
      options={titleOfRoute}
    />
    <Stack.Screen
      name="SharedDives"
      component={SharedDivesView}
      options={titleOfRoute}
    />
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
      options={{title: t('spots.add')}}
    />
    <Stack.Screen
      name="Tips"
      component={TipsView}
      options={{title: t('tips.title')}}
    />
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

export const CommunityStack = (): ReactElement => {
  const {t} = useTranslation();
  return <BlueStack>{communityScreens(t)}</BlueStack>;
};
