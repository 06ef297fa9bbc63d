import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListingRow } from '../components/catalog/ListingRow';
import { Card, EmptyState, PagedList, SearchField, Sheet } from '../components/ui';
import { useListingSearch } from '../hooks/catalog/useListingSearch';
import { useSearchText } from '../hooks/useSearchText';
import { openModal } from '../stores/modalStore';

function ListingPickerModal({ onClose }) {
  const { t } = useTranslation('catalog');
  const { text, setText, q } = useSearchText();
  const { query } = useListingSearch(q);

  return (
    <Sheet isTall title={t('listingPicker.title')} onClose={onClose}>
      <SearchField
        placeholder={t('listingPicker.search')}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <PagedList
        query={query}
        gap={8}
        renderItem={(listing) => (
          <Card isPadded={false}>
            <ListingRow listing={listing} onPress={() => onClose(listing)} />
          </Card>
        )}
        empty={<EmptyState title={t('common:nothingFound')} message={t('search.empty', { q })} />}
      />
    </Sheet>
  );
}

/** @returns {Promise<import('../api/schema').components['schemas']['ListingSummary'] | undefined>} */
export function pickListing() {
  return openModal(ListingPickerModal);
}

const styles = StyleSheet.create({
  search: { marginHorizontal: 16, marginBottom: 4 },
});
