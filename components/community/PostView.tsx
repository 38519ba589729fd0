import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {commentDraftSchema, type PostComment} from '../../models';
import {
  failureOf,
  selectUser,
  useAppSelector,
  useCommentMutation,
  useCommentsInfiniteQuery,
  useDraftId,
  useLivePost,
  usePostQuery,
} from '../../store';
import {layout} from '../../stylesheets';
import {FormField, useCodecs, useEditForm} from '../forms';
import {AppText, FailureBanner, IconButton, Page} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {isGone, PagedList, QueryStatus} from '../remote';
import {AuthorLink} from './Links';
import {PostCard} from './PostCard';

const renderComment = ({author, createdAt, text}: PostComment) => (
  <View>
    <View style={layout.row}>
      <AuthorLink author={author} at={createdAt} />
    </View>
    <AppText selectable style={styles.comment}>
      {text}
    </AppText>
  </View>
);

const CommentForm = ({postId}: {postId: string}): ReactElement => {
  const {t} = useTranslation();
  const form = useEditForm({
    fields: {text: useCodecs().text(commentDraftSchema.shape.text)},
    initial: {text: undefined},
  });
  const [comment, {isLoading, error}] = useCommentMutation();
  const draft = useDraftId();
  const send = () =>
    form.submit(async ({values: {text}}) => {
      if (!(await comment({postId, id: draft.idFor(text), text})).error) {
        draft.sent();
        // What was typed meanwhile is the start of the next comment.
        if (form.draft().text.trim() === text) {
          form.reset();
        }
      }
    });
  return (
    <>
      <FailureBanner failure={failureOf(error)} />
      <View style={styles.form}>
        <FormField
          form={form}
          name="text"
          label={t('community.comment.label')}
          returnKeyType="send"
          onSubmitEditing={() => send()}
          style={layout.fill}
        />
        <IconButton
          icon="up"
          label={t('community.comment.send')}
          disabled={isLoading}
          onPress={send}
        />
      </View>
      {form.question}
    </>
  );
};

export const PostView = ({route}: ScreenProps<'Post'>): ReactElement => {
  const {t} = useTranslation();
  const {postId} = route.params;
  const signedIn = useAppSelector(state => selectUser(state) !== null);
  const query = usePostQuery(postId);
  useLivePost(postId, useIsFocused());
  const comments = useCommentsInfiniteQuery(postId);
  const post = isGone(query) ? undefined : query.currentData;
  return (
    <Page
      list={Boolean(post)}
      footer={post && signedIn && <CommentForm postId={postId} />}>
      {post ? (
        <PagedList
          query={comments}
          render={renderComment}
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

const styles = StyleSheet.create({
  comment: {paddingLeft: 32, paddingBottom: 8},
  form: {flexDirection: 'row', alignItems: 'flex-end', gap: 4},
});
