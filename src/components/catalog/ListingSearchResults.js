import { useTranslation } from 'react-i18next';
import { getCityName } from '../../utils/listingText';
import { ChipTabs, EmptyState } from '../ui';
import { ListingList } from './ListingList';

/** `query` and `scope` are the result of `useListingSearch`. */
export function ListingSearchResults({ q, query, scope, onOpenResult }) {
  const { t } = useTranslation();
  const { city, showsNationwide, hasNoCityMatch, setIsNationwide } = scope;

  return (
    <>
      <ChipTabs
        options={[
          { value: false, icon: 'location', label: getCityName(city), disabled: hasNoCityMatch },
          { value: true, label: t('catalog:search.allTurkey') },
        ]}
        value={showsNationwide}
        onChange={setIsNationwide}
      />
      <ListingList
        query={query}
        onOpenListing={onOpenResult}
        empty={<EmptyState title={t('nothingFound')} message={t('catalog:search.empty', { q })} />}
      />
    </>
  );
}
