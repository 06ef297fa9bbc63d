import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeletePost } from '../../hooks/feed/usePosts';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useReportAction } from '../../hooks/useReportAction';
import { showActions } from '../../modals/ActionsModal';
import { useMember } from '../../stores/sessionStore';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { getCityName } from '../../utils/listingText';
import { AuthorRow } from '../account/AuthorRow';
import { Card, ExpandableText } from '../ui';
import { PostActions } from './PostActions';
import { PostMedia } from './PostMedia';

/** The post's video plays only while `isActive`. A tap on its poster calls `onActivate`. */
export function PostCard({ post, isActive, onActivate, onComment, onDeleted }) {
  const { t } = useTranslation('feed');
  const isOwnPost = useMember()?.id === post.userId;
  const deletePost = useDeletePost(onDeleted);
  const deleteAction = useDeleteAction({
    title: t('deleteTitle'),
    onDelete: () => deletePost.mutate(post.id),
  });
  const reportAction = useReportAction({ targetType: 'post', targetId: post.id });

  return (
    <Card isPadded={false}>
      <View style={styles.author}>
        <AuthorRow
          author={post.author}
          subtitle={joinDetails(
            post.city && getCityName(post.city),
            formatTimeAgo(post.createdAt),
            isOwnPost && t(`audiences.${post.audience}.label`),
          )}
          onOpenMenu={() =>
            showActions({ title: t('post'), actions: [isOwnPost ? deleteAction : reportAction] })
          }
        />
      </View>
      {/* The key resets the photo index and the expanded text when the list recycles the card. */}
      <View key={post.id} style={styles.content}>
        {post.media.length > 0 && (
          <PostMedia media={post.media} isActive={isActive} onActivate={onActivate} />
        )}
        {post.text !== '' && (
          <View style={styles.text}>
            <ExpandableText text={post.text} />
          </View>
        )}
      </View>
      <PostActions post={post} onComment={onComment} />
    </Card>
  );
}

const styles = StyleSheet.create({
  author: { paddingHorizontal: 14, paddingVertical: 10 },
  content: { gap: 12 },
  text: { paddingHorizontal: 14 },
});
