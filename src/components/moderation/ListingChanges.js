import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listExtraPhotos, listListingChanges } from '../../utils/listingFacts';
import { Column, Fact, Icon, InsetBox, Row, Text } from '../ui';

function ListingChange({ label, previousValue, value }) {
  const { t } = useTranslation('moderation');
  const [before, after] = [previousValue, value].map((text) => text || t('business:notSet'));
  return (
    <Column accessible aria-label={t('change', { label, before, after })}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Row wrap style={styles.values}>
        <Text color="textMuted" style={styles.previousValue}>
          {before}
        </Text>
        <Icon name="arrow-forward" size={16} />
        <Text variant="bodyStrong" color="success" style={styles.value}>
          {after}
        </Text>
      </Row>
    </Column>
  );
}

export function ListingChanges({ previousDetails, details }) {
  const { t } = useTranslation('moderation');
  const changes = listListingChanges(previousDetails, details);
  const addedCount = listExtraPhotos(details, previousDetails).length;
  const removedCount = listExtraPhotos(previousDetails, details).length;
  const hasPhotoChanges = addedCount + removedCount > 0;

  return (
    <InsetBox>
      {changes.map((change) => (
        <ListingChange key={change.label} {...change} />
      ))}
      {hasPhotoChanges && (
        <Fact
          label={t('business:fields.photos')}
          value={t('photoChanges', { addedCount, removedCount })}
        />
      )}
      {changes.length === 0 && !hasPhotoChanges && <Text color="textMuted">{t('noChanges')}</Text>}
    </InsetBox>
  );
}

const styles = StyleSheet.create({
  values: { rowGap: 0 },
  previousValue: { flexShrink: 1, textDecorationLine: 'line-through' },
  value: { flexShrink: 1 },
});
