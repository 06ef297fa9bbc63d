import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../constants/limits';
import { pickListing } from '../../modals/ListingPickerModal';
import { joinDetails } from '../../utils/format';
import { ListingRow } from '../catalog/ListingRow';
import { Button, Field, IconButton, RowGroup } from '../ui';

export function LinkedListingsField({ control, name }) {
  const { t } = useTranslation('guide');
  const { field } = useController({ control, name });
  const excludeListing = ({ id }) => field.value.filter((listing) => listing.id !== id);

  async function addListing() {
    const listing = await pickListing();
    if (listing) {
      field.onChange([...excludeListing(listing), listing]);
    }
  }

  return (
    <Field label={t('linkedListings')}>
      {field.value.length > 0 && (
        <RowGroup>
          {field.value.map((listing) => (
            <ListingRow
              key={listing.id}
              listing={listing}
              trailing={
                <IconButton
                  icon="close"
                  label={joinDetails(t('common:remove'), listing.displayName)}
                  onPress={() => field.onChange(excludeListing(listing))}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('editor.linkListing')}
        disabled={field.value.length >= LIMITS.ArticleInput.linkedListingIds.maxItems}
        onPress={addListing}
      />
    </Field>
  );
}
