import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../assets/icons';
import type {Post} from '../../models';
import {
  failureOf,
  selectUser,
  useAppSelector,
  useLikeMutation,
  useRemovePostMutation,
} from '../../store';
import {layout} from '../../stylesheets';
import {
  Banner,
  ConfirmSheet,
  FailureBanner,
  Icon,
  IconButton,
  Touchable,
  AppText,
} from '../generic';
import {ReportSheet} from './ReportSheet';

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

type Props = {post: Post; onOpen?: () => void};

export const PostActions = ({post, onOpen}: Props): ReactElement => {
  const {t} = useTranslation();
  const user = useAppSelector(selectUser);
  const [like, liking] = useLikeMutation();
  const [remove, removal] = useRemovePostMutation();
  const [step, setStep] = useState<'delete' | 'report' | 'reported' | null>(
    null,
  );
  const {id: postId, liked, likeCount, commentCount} = post;
  const likeLabel = !user ? 'likes' : liked ? 'unlike' : 'like';
  return (
    <View>
      <View style={layout.row}>
        <Count
          icon="heart"
          filled={liked}
          count={likeCount}
          label={t(`community.post.${likeLabel}`, {count: likeCount})}
          onPress={user ? () => like({postId, liked: !liked}) : undefined}
        />
        <Count
          icon="comment"
          count={commentCount}
          label={t('community.post.comments', {count: commentCount})}
          onPress={onOpen}
        />
        <View style={layout.fill} />
        {user &&
          (user.id === post.author?.id ? (
            <IconButton
              icon="trash"
              label={t('community.post.delete')}
              onPress={() => setStep('delete')}
            />
          ) : (
            <IconButton
              icon="flag"
              label={t('community.report.action')}
              onPress={() => setStep('report')}
            />
          ))}
      </View>
      <FailureBanner failure={failureOf(liking.error)} />
      {step === 'reported' && (
        <Banner tone="success" text={t('community.report.sent')} />
      )}
      {step === 'report' && (
        <ReportSheet
          postId={postId}
          onSent={() => setStep('reported')}
          onClose={() => setStep(null)}
        />
      )}
      {step === 'delete' && (
        <ConfirmSheet
          title={t('community.post.deleteTitle')}
          text={t('community.post.deleteText')}
          confirmLabel={t('common.delete')}
          busy={removal.isLoading}
          onConfirm={async () => {
            if (!(await remove(postId)).error) {
              setStep(null);
            }
          }}
          onClose={() => setStep(null)}>
          <FailureBanner failure={failureOf(removal.error)} />
        </ConfirmSheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  count: {...layout.row, gap: 6, minHeight: 48, minWidth: 64},
});
