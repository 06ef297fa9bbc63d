import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useListing } from '../../hooks/catalog/useListings';
import { pickListing } from '../../modals/ListingPickerModal';
import { Card, Field, IconButton, SelectField } from '../ui';
import { ListingRow } from './ListingRow';

/** A form field whose value is the id of a listing, or null. */
export function ListingField({ control, name, rules, label }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules });
  const { data: listing } = useListing(field.value);
  const error = fieldState.error?.message;

  async function chooseListing() {
    const chosenListing = await pickListing();
    if (chosenListing) {
      field.onChange(chosenListing.id);
    }
  }

  if (!listing) {
    return (
      <SelectField
        label={label}
        icon="search"
        placeholder={t('catalog:listingPicker.title')}
        error={error}
        onPress={chooseListing}
      />
    );
  }
  return (
    <Field label={label} error={error}>
      <Card isPadded={false}>
        <ListingRow
          listing={listing}
          trailing={
            <IconButton icon="close" label={t('remove')} onPress={() => field.onChange(null)} />
          }
        />
      </Card>
    </Field>
  );
}
