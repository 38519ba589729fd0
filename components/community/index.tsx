import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {Stack} from '../navigation/Stack';
import {ComposerView} from './ComposerView';
import {FeedView} from './FeedView';
import {PostListView} from './PostLists';
import {PostView} from './PostView';
import {SharedDivesView} from './SharedDives';

type Titled = {route: {params: {title: string}}};
const titleOfRoute = ({route}: Titled) => ({title: route.params.title});

export const postScreens = (t: TFunction): ReactElement => (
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
  </Stack.Group>
);
