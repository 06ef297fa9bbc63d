import { useTranslation } from 'react-i18next';
import { NewAdButton } from '../../components/ads/NewAdButton';
import { OwnAdCard } from '../../components/ads/OwnAdCard';
import { EmptyState, PagedList, Screen, SkeletonList } from '../../components/ui';
import { useOwnAds } from '../../hooks/ads/useAds';

export function MyAdsScreen() {
  const { t } = useTranslation('ads');
  return (
    <Screen title={t('myAds')}>
      <PagedList
        query={useOwnAds()}
        skeleton={<SkeletonList shape="thumbnail" />}
        renderItem={(ad) => <OwnAdCard ad={ad} />}
        empty={
          <EmptyState
            artwork="messages"
            title={t('ownEmpty.title')}
            message={t('ownEmpty.message')}
          />
        }
      />
      <NewAdButton />
    </Screen>
  );
}
