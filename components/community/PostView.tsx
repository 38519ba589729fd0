import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  selectUser,
  useAppSelector,
  useCommentsInfiniteQuery,
  useLivePost,
  usePostQuery,
} from '../../store';
import {AppText, Page} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {isGone, PagedList, QueryStatus, useFresh} from '../remote';
import {CommentForm, CommentRow} from './Comments';
import {PostCard} from './PostCard';

export const PostView = ({route}: ScreenProps<'Post'>): ReactElement => {
  const {t} = useTranslation();
  const {postId} = route.params;
  const signedIn = useAppSelector(state => selectUser(state) !== null);
  const query = useFresh(usePostQuery(postId));
  useLivePost(postId, useIsFocused());
  const comments = useCommentsInfiniteQuery(postId);
  const post = isGone(query) ? undefined : query.currentData;
  const shown = comments.currentData?.pages.flatMap(page => page.items) ?? [];
  return (
    <Page
      list={Boolean(post)}
      footer={
        post && signedIn && <CommentForm postId={postId} shown={shown} />
      }>
      {post ? (
        <PagedList
          query={comments}
          // The key keeps a recycled row from showing another comment's sheet.
          render={comment => (
            <CommentRow key={comment.id} comment={comment} post={post} />
          )}
          empty={
            <AppText colour="muted">{t('community.comment.none')}</AppText>
          }
          header={
            <>
              <PostCard post={post} open />
              <AppText kind="section">{t('community.comment.title')}</AppText>
            </>
          }
        />
      ) : (
        <QueryStatus query={query} />
      )}
    </Page>
  );
};
