import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { pickArea } from '../../modals/CityPickerModal';
import { getCityName } from '../../utils/listingText';
import { IconButton, Row, SelectField } from '../ui';

/** A form field whose value is the slug of a province. If `isOptional`, null means all of Turkey. */
export function CityField({ control, name = 'city', isOptional = false }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });

  async function chooseCity() {
    const area = await pickArea();
    if (area) {
      field.onChange(area.city);
    }
  }

  return (
    <Row align="flex-end" gap={4}>
      <SelectField
        label={t('city')}
        value={field.value ? getCityName(field.value) : t('catalog:search.allTurkey')}
        style={styles.field}
        onPress={chooseCity}
      />
      {isOptional && field.value && (
        <IconButton
          icon="close"
          label={t('catalog:clearCity')}
          style={styles.clearButton}
          onPress={() => field.onChange(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  clearButton: { marginBottom: 4 },
});
