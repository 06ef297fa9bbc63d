import { useTranslation } from 'react-i18next';
import { callPhone } from '../../services/externalApps';
import { getListingThumbnail } from '../../utils/artwork';
import { formatTimeAgo } from '../../utils/dates';
import { formatPhone } from '../../utils/format';
import { describeListing } from '../../utils/listingText';
import { AuthorRow } from '../account/AuthorRow';
import { Fact, IconButton, InsetBox, Row, Text } from '../ui';
import { ReviewCard } from './ReviewCard';
import { ReviewQueue } from './ReviewQueue';

function PhoneFact({ label, phone }) {
  const { t } = useTranslation('catalog');
  return (
    <Row>
      <Fact fill label={label} value={formatPhone(phone)} />
      <IconButton
        variant="tint"
        icon="call"
        size={20}
        label={`${t('actions.call')}: ${label}`}
        onPress={() => callPhone(phone)}
      />
    </Row>
  );
}

function ClaimCard({ claim }) {
  const { t } = useTranslation('moderation');
  return (
    <ReviewCard
      item={{ queue: 'claims', itemId: claim.id }}
      images={[getListingThumbnail(claim.listing)]}
      title={claim.listing.displayName}
      subtitle={describeListing(claim.listing)}
    >
      <AuthorRow author={claim.claimant} subtitle={formatTimeAgo(claim.createdAt)} />
      <Text selectable>{claim.evidence}</Text>
      <InsetBox>
        <PhoneFact label={t('claimantPhone')} phone={claim.phone} />
        {claim.listingPhone && <PhoneFact label={t('listedPhone')} phone={claim.listingPhone} />}
        <Fact label={t('business:fields.permitNumber')} value={claim.permitNumber} />
      </InsetBox>
    </ReviewCard>
  );
}

export function ClaimQueue() {
  return <ReviewQueue queue="claims" renderItem={(claim) => <ClaimCard claim={claim} />} />;
}
