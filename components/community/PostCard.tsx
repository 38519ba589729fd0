import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {isAchievementCode} from '../../diving/community';
import type {Post} from '../../models';
import {layout, themed} from '../../stylesheets';
import {achievementText, useFormat} from '../format';
import {AppText, Icon, Note, Panel, Pill, Touchable} from '../generic';
import {useAppNavigation} from '../navigation/routes';
import {PhotoStrip} from '../photos';
import {AuthorLink, SpotLink} from './Links';
import {PostActions} from './PostActions';
import {SharedDiveRow} from './SharedDives';

export const Achievement = ({code}: {code: string}): ReactElement | null => {
  const format = useFormat();
  const {t} = format;
  return isAchievementCode(code) ? (
    <Panel style={layout.row}>
      <Icon name="award" size={36} />
      <AppText kind="strong" style={layout.fill}>
        {achievementText(t, format, code)}
      </AppText>
    </Panel>
  ) : null;
};

const linesInFeed = 8;

/** `open` shows all of it, on the post's own screen. */
type Props = {post: Post; open?: boolean; onDeleted?: () => void};

export const PostCard = memo(({post, open, onDeleted}: Props): ReactElement => {
  const {t} = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const onOpen =
    open || post.hidden
      ? undefined
      : () => navigation.push('Post', {postId: post.id});
  // Such a post was published with a dive and nothing else.
  const bare =
    !post.text &&
    !post.dive &&
    !post.achievement &&
    post.photoKeys.length === 0;
  return (
    <View role="article" style={styles.card}>
      <View style={layout.wrap}>
        <AuthorLink author={post.author} at={post.createdAt} />
        {post.kind !== 'story' && (
          <View style={layout.shrink}>
            <Pill text={t(`community.kind.${post.kind}`)} />
          </View>
        )}
      </View>
      {post.hidden && <Note tone="caution" text={t('community.post.hidden')} />}
      {post.achievement && <Achievement code={post.achievement} />}
      {post.text !== '' &&
        (!onOpen ? (
          <AppText selectable>{post.text}</AppText>
        ) : (
          <Touchable onPress={onOpen} style={styles.text}>
            <AppText numberOfLines={linesInFeed}>{post.text}</AppText>
          </Touchable>
        ))}
      <PhotoStrip key={post.id} keys={post.photoKeys} />
      {post.dive && <SharedDiveRow dive={post.dive} />}
      {bare && <Note tone="info" text={t('community.diveUnseen')} />}
      {post.spot && <SpotLink spot={post.spot} />}
      {/* A recycled row must not keep another post's sheet or failure. */}
      <PostActions
        key={`actions-${post.id}`}
        post={post}
        onOpen={onOpen}
        onDeleted={onDeleted}
      />
    </View>
  );
});

const useStyles = themed(palette => ({
  card: {
    gap: 4,
    paddingTop: 8,
    borderBottomWidth: 4,
    borderColor: palette.panel,
  },
  text: {justifyContent: 'center'},
}));
