import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useCommentsInfiniteQuery, useLivePost, usePostQuery} from '../../store';
import {useFormat} from '../format';
import {AppText} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {
  OnlinePage,
  PagedList,
  QueryStatus,
  shownData,
  useSignedIn,
} from '../remote';
import {CommentForm, CommentRow} from './Comments';
import {PostCard} from './PostCard';

export const PostView = ({
  navigation,
  route,
}: ScreenProps<'Post'>): ReactElement => {
  const {t} = useFormat();
  const {postId} = route.params;
  const signedIn = useSignedIn();
  const query = usePostQuery(postId);
  useLivePost(postId, useIsFocused());
  const comments = useCommentsInfiniteQuery(postId);
  const [deleted, setDeleted] = useState(false);
  // Goes back only once the comment box is gone, or that would ask to keep its text.
  useEffect(() => {
    if (deleted && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [deleted, navigation]);
  const post = shownData(query);
  if (!post || deleted) {
    return (
      <OnlinePage>
        <QueryStatus query={query} />
      </OnlinePage>
    );
  }
  const shown = comments.currentData?.pages.flatMap(page => page.items) ?? [];
  return (
    <PagedList
      footer={signedIn && <CommentForm postId={postId} shown={shown} />}
      query={comments}
      // The key keeps a recycled row from showing another comment's sheet.
      render={comment => (
        <CommentRow key={comment.id} comment={comment} post={post} />
      )}
      empty={<AppText colour="muted">{t('community.comment.none')}</AppText>}
      header={
        <>
          <PostCard post={post} open onDeleted={() => setDeleted(true)} />
          <AppText kind="section">{t('community.comment.title')}</AppText>
        </>
      }
    />
  );
};
