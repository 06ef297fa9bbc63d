import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CATEGORIES } from '../../constants/categories';
import { getListingArtwork } from '../../utils/artwork';
import { listListingFacts } from '../../utils/listingFacts';
import { describeListing } from '../../utils/listingText';
import { WeeklyHours } from '../catalog/WeeklyHours';
import { PointsMap } from '../map/PointsMap';
import { Card, Column, Fact, Section, Text } from '../ui';
import { PhotoStrip } from '../media/PhotoStrip';

/** Shows every field of ListingDetails, for its owner and for moderators. */
export function ListingPreview({ details, photoUris = details.photos.map(({ url }) => url) }) {
  const { t } = useTranslation('catalog');
  const { icon, color } = CATEGORIES[details.category];

  return (
    <>
      <Card isPadded={false}>
        <PhotoStrip sources={photoUris.length > 0 ? photoUris : [getListingArtwork(details)]} />
        <Column gap={10} style={styles.details}>
          <Column>
            <Text variant="caption" color="textMuted">
              {describeListing(details)}
            </Text>
            <Text variant="heading">{details.name}</Text>
          </Column>
          {details.description !== '' && <Text>{details.description}</Text>}
          {listListingFacts(details).map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
        </Column>
        <PointsMap
          points={[{ lat: details.lat, lng: details.lng, icon, color }]}
          style={styles.map}
        />
      </Card>
      <Section title={t('hours.title')}>
        <WeeklyHours hours={details.hours} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  details: { padding: 14 },
  map: { height: 132 },
});
