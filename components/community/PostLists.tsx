import type {ReactElement} from 'react';
import type {Post, PostFilter} from '../../models';
import {usePostsInfiniteQuery} from '../../store';
import {useFormat} from '../format';
import {EmptyState} from '../generic';
import {useAppNavigation, type ScreenProps} from '../navigation/routes';
import {PagedList, Preview, previewSize} from '../remote';
import {PostCard} from './PostCard';

export const renderPost = (post: Post): ReactElement => (
  <PostCard post={post} />
);

type PreviewProps = {title: string; empty?: string; filter: PostFilter};

export const PostsPreview = ({
  filter,
  ...texts
}: PreviewProps): ReactElement => {
  const navigation = useAppNavigation();
  return (
    <Preview
      {...texts}
      query={usePostsInfiniteQuery({...filter, limit: previewSize})}
      render={renderPost}
      onSeeAll={() => navigation.push('PostList', {title: texts.title, filter})}
    />
  );
};

export const PostListView = ({
  route,
}: ScreenProps<'PostList'>): ReactElement => {
  const {t} = useFormat();
  return (
    <PagedList
      query={usePostsInfiniteQuery(route.params.filter)}
      render={renderPost}
      empty={<EmptyState icon="community" text={t('people.noPosts')} />}
    />
  );
};
