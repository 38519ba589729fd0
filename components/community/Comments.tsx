import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {commentDraftSchema, type Post, type PostComment} from '../../models';
import {
  selectUser,
  useAppSelector,
  useCommentMutation,
  useDraftId,
  useRemoveCommentMutation,
} from '../../store';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {FormField, useCodecs, useEditForm} from '../forms';
import {AppText, IconButton, useStableCallback} from '../generic';
import {ActionFailure, ConfirmRequest} from '../remote';
import {AuthorLink} from './Links';
import {useReport} from './useReport';

type RowProps = {comment: PostComment; post: Post};

export const CommentRow = ({comment, post}: RowProps): ReactElement => {
  const {t} = useFormat();
  const {id, author, createdAt, text} = comment;
  const userId = useAppSelector(selectUser)?.id;
  const [remove] = useRemoveCommentMutation();
  const report = useReport({kind: 'comment', id});
  const [deleting, setDeleting] = useState(false);
  return (
    <View>
      <View style={layout.row}>
        <AuthorLink author={author} at={createdAt} />
        {userId && userId !== author.id && (
          <IconButton
            icon="flag"
            label={t('community.report.comment')}
            onPress={report.open}
          />
        )}
        {userId && (userId === author.id || userId === post.author?.id) && (
          <IconButton
            icon="trash"
            label={t('community.comment.delete')}
            onPress={() => setDeleting(true)}
          />
        )}
      </View>
      <AppText selectable style={styles.comment}>
        {text}
      </AppText>
      {report.view}
      {deleting && (
        <ConfirmRequest
          title={t('community.comment.deleteTitle')}
          text={t('community.comment.deleteText')}
          confirmLabel={t('common.delete')}
          send={() => remove(id)}
          onClose={() => setDeleting(false)}
        />
      )}
    </View>
  );
};

type FormProps = {postId: string; shown: PostComment[]};

export const CommentForm = ({postId, shown}: FormProps): ReactElement => {
  const {t} = useFormat();
  const form = useEditForm({
    fields: {text: useCodecs().text(commentDraftSchema.shape.text)},
    initial: {text: undefined},
  });
  const [comment, {isLoading, error, reset}] = useCommentMutation();
  const {id, renew} = useDraftId();
  const onSent = useStableCallback((text: string) => {
    renew();
    reset();
    // What was typed meanwhile is the start of the next comment.
    if (form.draft().text.trim() === text) {
      form.reset();
    }
  });
  // A comment whose reply was lost still arrives in the list.
  const arrived = shown.find(each => each.id === id)?.text;
  useEffect(() => {
    if (arrived !== undefined && !isLoading) {
      onSent(arrived);
    }
  }, [arrived, isLoading, onSent]);
  const send = () =>
    form.submit(async ({values: {text}}) => {
      if (!(await comment({postId, id, text})).error) {
        onSent(text);
      }
    });
  return (
    <>
      <ActionFailure error={error} />
      <View style={styles.form}>
        <FormField
          form={form}
          name="text"
          label={t('community.comment.label')}
          returnKeyType="send"
          onSubmitEditing={() => isLoading || send()}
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

const styles = StyleSheet.create({
  comment: {paddingLeft: 32, paddingBottom: 8},
  form: {flexDirection: 'row', alignItems: 'flex-end', gap: 4},
});
