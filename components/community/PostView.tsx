import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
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
import {
  FailureBanner,
  IconButton,
  Page,
  useLeaveGuard,
  Words,
} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {FormText} from './FormText';
import {AuthorLink} from './Links';
import {PagedList} from './Paging';
import {PostCard} from './PostCard';
import {isGone, QueryStatus} from './Remote';

const renderComment = ({author, createdAt, text}: PostComment) => (
  <View>
    <View style={layout.row}>
      <AuthorLink author={author} at={createdAt} />
    </View>
    <Words selectable style={styles.comment}>
      {text}
    </Words>
  </View>
);

const CommentForm = ({postId}: {postId: string}): ReactElement => {
  const {t} = useTranslation();
  const {control, handleSubmit, getValues, reset, formState} = useForm({
    defaultValues: {text: ''},
  });
  const [comment, {isLoading, error}] = useCommentMutation();
  const draft = useDraftId();
  const {question} = useLeaveGuard(formState.isDirty);
  const send = handleSubmit(async ({text}) => {
    if (!(await comment({postId, id: draft.idFor(text), text})).error) {
      draft.sent();
      // What was typed meanwhile is the start of the next comment.
      if (getValues('text') === text) {
        reset();
      }
    }
  });
  return (
    <>
      <FailureBanner failure={failureOf(error)} />
      <View style={styles.form}>
        <FormText
          control={control}
          name="text"
          rule={commentDraftSchema.shape.text}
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
      {question}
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
          empty={<Words colour="muted">{t('community.comment.none')}</Words>}
          header={
            <>
              <PostCard post={post} open />
              <Words kind="section">{t('community.comment.title')}</Words>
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
