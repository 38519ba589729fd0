import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../assets/icons';
import type {Post} from '../../models';
import {
  selectUser,
  useAppSelector,
  useLikeMutation,
  useRemovePostMutation,
} from '../../store';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {AppText, Icon, IconButton, Touchable} from '../generic';
import {ActionFailure, ConfirmRequest} from '../remote';
import {useReport} from './useReport';

type CountProps = {
  icon: IconName;
  count: number;
  label: string;
  filled?: boolean;
  onPress?: () => void;
};

const Count = ({icon, count, label, filled, onPress}: CountProps) => {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress ? {onPress} : {accessible: true, role: 'img'})}
      aria-label={label}
      style={styles.count}>
      <Icon name={icon} filled={filled} />
      <AppText kind="strong" colour="accent">
        {count}
      </AppText>
    </Frame>
  );
};

type Props = {post: Post; onOpen?: () => void; onDeleted?: () => void};

export const PostActions = ({post, onOpen, onDeleted}: Props): ReactElement => {
  const {t} = useFormat();
  const {id: postId, liked, likeCount, commentCount, hidden} = post;
  const user = useAppSelector(selectUser);
  const [like, liking] = useLikeMutation();
  const [remove] = useRemovePostMutation();
  const report = useReport({kind: 'post', id: postId});
  const [deleting, setDeleting] = useState(false);
  const mayLike = user !== null && !hidden;
  const likeLabel = !mayLike ? 'likes' : liked ? 'unlike' : 'like';
  return (
    <View>
      <View style={layout.row}>
        <Count
          icon="heart"
          filled={liked}
          count={likeCount}
          label={t(`community.post.${likeLabel}`, {count: likeCount})}
          onPress={mayLike ? () => like({postId, liked: !liked}) : undefined}
        />
        <Count
          icon="comment"
          count={commentCount}
          label={t('community.post.comments', {count: commentCount})}
          onPress={onOpen}
        />
        <View style={layout.fill} />
        {user &&
          post.kind !== 'news' &&
          (user.id === post.author?.id ? (
            <IconButton
              icon="trash"
              label={t('community.post.delete')}
              onPress={() => setDeleting(true)}
            />
          ) : (
            <IconButton
              icon="flag"
              label={t('community.report.action')}
              onPress={report.open}
            />
          ))}
      </View>
      <ActionFailure error={liking.error} />
      {report.view}
      {deleting && (
        <ConfirmRequest
          title={t('community.post.deleteTitle')}
          text={t('community.post.deleteText')}
          confirmLabel={t('common.delete')}
          send={() => remove(postId)}
          onDone={onDeleted}
          onClose={() => setDeleting(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  count: {...layout.row, gap: 6, minHeight: 48, minWidth: 64},
});
