import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEnquiry } from '../../hooks/chat/useEnquiry';
import { callPhone, openDirections, openExternalUrl } from '../../services/externalApps';
import { useMember } from '../../stores/sessionStore';
import { RoundAction, Row } from '../ui';

export function ListingActions({ listing }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const member = useMember();
  const { openEnquiry, isDisabled } = useEnquiry({ kind: 'listing', subjectId: listing.id });
  const canMessage = listing.ownerId !== null && listing.ownerId !== member?.id;
  // Four actions fit a narrow screen. The overflow menu always has Show to driver.
  const isRowFull = canMessage && Boolean(listing.phone && listing.website);

  return (
    <Row gap={2} align="flex-start">
      {listing.phone && (
        <RoundAction
          icon="call"
          label={t('actions.call')}
          onPress={() => callPhone(listing.phone)}
        />
      )}
      {canMessage && (
        <RoundAction
          icon="chatbubble"
          label={t('chat:messageAction')}
          disabled={isDisabled}
          onPress={openEnquiry}
        />
      )}
      <RoundAction
        icon="navigate"
        label={t('actions.directions')}
        onPress={() => openDirections(listing)}
      />
      {listing.website && (
        <RoundAction
          icon="globe-outline"
          label={t('actions.website')}
          onPress={() => openExternalUrl(listing.website)}
        />
      )}
      {!isRowFull && (
        <RoundAction
          icon="car"
          label={t('driver.title')}
          onPress={() => navigation.navigate('ShowToDriver', { listingId: listing.id })}
        />
      )}
    </Row>
  );
}
