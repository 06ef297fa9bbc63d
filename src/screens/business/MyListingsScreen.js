import { useTranslation } from 'react-i18next';
import { OwnClaimCard } from '../../components/business/OwnClaimCard';
import { OwnedListingCard } from '../../components/business/OwnedListingCard';
import {
  Column,
  EmptyState,
  FloatingButton,
  PagedList,
  Screen,
  SkeletonList,
  WriteButton,
} from '../../components/ui';
import { useOwnClaims, useOwnedListings } from '../../hooks/business/useOwnedListings';

export function MyListingsScreen({ navigation }) {
  const { t } = useTranslation('business');
  const { data: claims = [] } = useOwnClaims();
  const hasClaims = claims.length > 0;
  const claimCards = (
    <Column gap={12}>
      {claims.map((claim) => (
        <OwnClaimCard key={claim.id} claim={claim} />
      ))}
    </Column>
  );

  return (
    <Screen title={t('myListings')}>
      <PagedList
        query={useOwnedListings()}
        skeleton={<SkeletonList shape="thumbnail" />}
        header={hasClaims ? claimCards : null}
        renderItem={(listing) => <OwnedListingCard listing={listing} />}
        empty={
          hasClaims ? null : (
            <EmptyState artwork="bookings" title={t('empty.title')} message={t('empty.message')} />
          )
        }
      />
      <FloatingButton
        as={WriteButton}
        icon="add"
        label={t('add')}
        onPress={() => navigation.navigate('AddBusiness')}
      />
    </Screen>
  );
}
