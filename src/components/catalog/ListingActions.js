import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { callPhone, openDirections, openExternalUrl } from '../../services/externalApps';
import { RoundAction, Row } from '../ui';

export function ListingActions({ listing }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();

  return (
    <Row gap={2} align="flex-start">
      {listing.phone && (
        <RoundAction
          icon="call"
          label={t('actions.call')}
          onPress={() => callPhone(listing.phone)}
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
      <RoundAction
        icon="car"
        label={t('driver.title')}
        onPress={() => navigation.navigate('ShowToDriver', { listingId: listing.id })}
      />
    </Row>
  );
}
