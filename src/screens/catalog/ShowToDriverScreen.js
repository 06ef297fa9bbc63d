import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListingLocationCard } from '../../components/catalog/ListingLocationCard';
import {
  Card,
  IconTile,
  Notice,
  QueryView,
  Screen,
  ScrollContent,
  SkeletonList,
  Text,
} from '../../components/ui';
import { useListing } from '../../hooks/catalog/useListings';
import { accents } from '../../theme';
import { formatAddress } from '../../utils/listingText';

export function ShowToDriverScreen({ route }) {
  const { t } = useTranslation('catalog');
  return (
    <Screen title={t('driver.title')}>
      <QueryView
        query={useListing(route.params.listingId)}
        skeleton={<SkeletonList shape="photo" count={1} />}
      >
        {(listing) => (
          <ScrollContent>
            <Card accessible accessibilityLanguage="tr" style={styles.card}>
              <IconTile icon="car" color={accents.amber} size={64} />
              <Text variant="section" color="primary" align="center">
                {t('driver.request', { lng: 'tr' })}
              </Text>
              <Text variant="hero" align="center">
                {listing.name}
              </Text>
              <Text variant="heading" color="textMuted" align="center">
                {formatAddress(listing, 'tr')}
              </Text>
            </Card>
            <Notice icon="language" text={t('driver.hint', { request: t('driver.request') })} />
            <ListingLocationCard listing={listing} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 18, paddingVertical: 32 },
});
