import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '../../constants/categories';
import { copyText } from '../../services/externalApps';
import { formatPhone } from '../../utils/format';
import { formatAddress } from '../../utils/listingText';
import { MiniMap } from '../map/MiniMap';
import { Card, IconButton, ListRow } from '../ui';

export function ListingLocationCard({ listing }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const { id: listingId, lat, lng } = listing;
  const { icon, color } = CATEGORIES[listing.category];
  const address = formatAddress(listing);

  return (
    <Card isPadded={false}>
      <MiniMap
        point={listing}
        icon={icon}
        color={color}
        label={t('showOnMap')}
        onPress={() => navigation.navigate('ListingMap', { listingId, lat, lng })}
      />
      <ListRow
        title={address}
        subtitle={listing.phone && formatPhone(listing.phone)}
        trailing={
          <IconButton
            icon="copy-outline"
            color="primary"
            size={20}
            label={t('copyAddress')}
            onPress={() => copyText(address)}
          />
        }
        style={{ paddingVertical: 8, paddingRight: 4 }}
      />
    </Card>
  );
}
