import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetPostLike } from '../../hooks/feed/usePosts';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useShareLink } from '../../hooks/useShareLink';
import { MIN_TOUCH_SIZE } from '../../theme';
import { formatNumber } from '../../utils/format';
import { Icon, IconButton, Row, Text, Touchable } from '../ui';

function CountButton({ icon, color, label, count, ...props }) {
  return (
    <Touchable aria-label={`${label}, ${count}`} style={styles.countButton} {...props}>
      <Icon name={icon} color={color} />
      {count > 0 && <Text variant="bodyStrong">{formatNumber(count)}</Text>}
    </Touchable>
  );
}

/** Without `onComment`, the comment button opens the post's screen. */
export function PostActions({ post, onComment }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const setLike = useSetPostLike();
  const shareLink = useShareLink();

  function toggleLike() {
    Haptics.selectionAsync();
    setLike.mutate({ postId: post.id, isLiked: !post.isLiked });
  }

  return (
    <Row gap={0} style={styles.actions}>
      <CountButton
        icon={post.isLiked ? 'heart' : 'heart-outline'}
        color={post.isLiked ? 'favorite' : 'text'}
        label={t(post.isLiked ? 'unlike' : 'like')}
        count={post.likeCount}
        disabled={isOffline}
        onPress={toggleLike}
      />
      <CountButton
        icon="chatbubble-outline"
        label={t('comments.title')}
        count={post.commentCount}
        onPress={onComment ?? (() => navigation.navigate('Post', { postId: post.id }))}
      />
      {post.audience === 'everyone' && (
        <IconButton
          icon="share-outline"
          color="text"
          label={t('common:share')}
          style={styles.share}
          onPress={() =>
            shareLink({ lines: [post.author.displayName, post.text], path: `/posts/${post.id}` })
          }
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: 4, paddingBottom: 2 },
  countButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
  },
  share: { marginLeft: 'auto' },
});
