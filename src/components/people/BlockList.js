import { useTranslation } from 'react-i18next';
import { useBlocks, useDeleteBlock } from '../../hooks/people/usePeople';
import { confirmAction } from '../../modals/ConfirmModal';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { Avatar, Card, EmptyState, ListRow, PagedList, WriteButton } from '../ui';

function BlockCard({ block }) {
  const { t } = useTranslation('people');
  const deleteBlock = useDeleteBlock();

  async function confirmUnblock() {
    const isConfirmed = await confirmAction({
      title: t('unblock.title', { name: block.displayName }),
      message: t('unblock.message'),
      confirmLabel: t('unblock.action'),
      isDestructive: false,
    });
    if (isConfirmed) {
      deleteBlock.mutate(block.id);
    }
  }

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<Avatar name={block.displayName} url={block.avatar?.thumbUrl} size={46} />}
        title={block.displayName}
        subtitle={joinDetails(block.isFromMeet && t('meet:title'), formatTimeAgo(block.createdAt))}
        trailing={
          <WriteButton
            isCompact
            variant="secondary"
            label={t('unblock.action')}
            disabled={deleteBlock.isPending}
            onPress={confirmUnblock}
          />
        }
      />
    </Card>
  );
}

export function BlockList() {
  const { t } = useTranslation('people');
  return (
    <PagedList
      query={useBlocks()}
      gap={8}
      renderItem={(block) => <BlockCard key={block.id} block={block} />}
      empty={
        <EmptyState
          artwork="favorites"
          title={t('lists.blocked.emptyTitle')}
          message={t('lists.blocked.emptyMessage')}
        />
      }
    />
  );
}
