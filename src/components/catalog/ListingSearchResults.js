import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListingSearch } from '../../hooks/catalog/useListingSearch';
import { getCityName } from '../../utils/listingText';
import { ChipTabs, EmptyState } from '../ui';
import { ListingList } from './ListingList';

export function ListingSearchResults({ q, onOpenResult }) {
  const { t } = useTranslation();
  const [isNationwide, setIsNationwide] = useState(false);
  const { query, city, showsNationwide, hasNoCityMatch } = useListingSearch({ q, isNationwide });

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
