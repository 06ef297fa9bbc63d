import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRemoveSavedCity, useSaveCity } from '../../hooks/guide/useSavedCities';
import { useIsOffline } from '../../hooks/useIsOffline';
import { confirmAction } from '../../modals/ConfirmModal';
import { showSuccessToast } from '../../services/toast';
import { getCityArtwork } from '../../utils/artwork';
import { formatByteCount } from '../../utils/byteCount';
import { formatDate, getTurkeyDate } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { getCityName } from '../../utils/listingText';
import { Badge, Button, Card, Column, Picture, Row, Text } from '../ui';

/** `entry` is the city's entry in `useSavedCityStore`. Without one, the card offers to save it. */
export function SavedCityCard({ city, entry }) {
  const { t } = useTranslation('tools');
  const isOffline = useIsOffline();
  const saveMutation = useSaveCity();
  const removeMutation = useRemoveSavedCity();
  const name = getCityName(city);
  const downloadProps = {
    isBusy: saveMutation.isPending,
    disabled: isOffline,
    onPress: () =>
      saveMutation.mutate(city, {
        onSuccess: () => showSuccessToast(t('savedCities.saved', { name })),
      }),
  };

  async function confirmRemoval() {
    if (
      await confirmAction({
        title: t('savedCities.removeTitle'),
        message: t('savedCities.removeMessage', { name }),
        confirmLabel: t('common:remove'),
      })
    ) {
      removeMutation.mutate(city);
    }
  }

  return (
    <Card isPadded={false}>
      <Picture source={getCityArtwork(city)} style={styles.artwork} />
      <Column gap={12} style={styles.details}>
        <Column gap={2}>
          <Row justify="space-between" wrap>
            <Text variant="section">{name}</Text>
            {entry && (
              <Badge
                tone="success"
                icon="checkmark-circle"
                label={t('savedCities.savedOn', {
                  date: formatDate(getTurkeyDate(entry.savedAt), 'D MMM YYYY'),
                })}
              />
            )}
          </Row>
          <Text variant="caption" color="textMuted">
            {entry
              ? joinDetails(
                  t('savedCities.places', { count: entry.listingCount }),
                  formatByteCount(entry.byteCount),
                )
              : t('savedCities.contents')}
          </Text>
        </Column>
        {entry ? (
          <Row>
            <Button
              isCompact
              variant="danger"
              label={t('common:remove')}
              style={styles.button}
              onPress={confirmRemoval}
            />
            <Button
              isCompact
              variant="secondary"
              label={t('savedCities.update')}
              style={styles.button}
              {...downloadProps}
            />
          </Row>
        ) : (
          <Button icon="cloud-download-outline" label={t('savedCities.save')} {...downloadProps} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  artwork: { height: 150 },
  details: { padding: 14 },
  button: { flex: 1 },
});
