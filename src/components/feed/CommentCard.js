import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteComment } from '../../hooks/feed/usePosts';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useReportAction } from '../../hooks/useReportAction';
import { showActions } from '../../modals/ActionsModal';
import { useMember } from '../../stores/sessionStore';
import { formatTimeAgo } from '../../utils/dates';
import { AuthorRow } from '../account/AuthorRow';
import { Card, Text } from '../ui';

export function CommentCard({ comment, postAuthorId }) {
  const { t } = useTranslation('feed');
  const memberId = useMember()?.id;
  const deleteComment = useDeleteComment();
  const deleteAction = useDeleteAction({
    title: t('comments.deleteTitle'),
    onDelete: () => deleteComment.mutate(comment.id),
  });
  const reportAction = useReportAction({ targetType: 'comment', targetId: comment.id });
  const actions = [
    [comment.userId, postAuthorId].includes(memberId) && deleteAction,
    comment.userId !== memberId && reportAction,
  ];

  return (
    <Card style={styles.card}>
      <AuthorRow
        author={comment.author}
        subtitle={formatTimeAgo(comment.createdAt)}
        onOpenMenu={() => showActions({ title: t('comments.comment'), actions })}
      />
      <Text selectable>{comment.text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 10 },
});
