import { useTranslation } from 'react-i18next';
import { useTips } from '../../hooks/tips/useTips';
import { EmptyState, FloatingButton, PagedList, SkeletonList } from '../ui';
import { TipCard } from './TipCard';
import { WriteTipButton } from './WriteTipButton';

export function TipList({ listingId, city }) {
  const { t } = useTranslation('tips');
  return (
    <>
      <PagedList
        query={useTips({ listingId, city })}
        skeleton={<SkeletonList shape="text" />}
        renderItem={(tip) => <TipCard tip={tip} showsListing={!listingId} />}
        empty={
          <EmptyState artwork="messages" title={t('empty.title')} message={t('empty.message')} />
        }
      />
      <FloatingButton as={WriteTipButton} listingId={listingId} />
    </>
  );
}
