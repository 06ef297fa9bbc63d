import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListingSearch } from '../../hooks/catalog/useListingSearch';
import { getCityName } from '../../utils/listingText';
import { Chip, ChipRow, EmptyState } from '../ui';
import { ListingList } from './ListingList';

export function ListingSearchResults({ q, onOpenResult }) {
  const { t } = useTranslation();
  const [isNationwide, setIsNationwide] = useState(false);
  const { query, city, showsNationwide, hasNoCityMatch } = useListingSearch({ q, isNationwide });

  return (
    <>
      <ChipRow>
        <Chip
          icon="location"
          label={getCityName(city)}
          isSelected={!showsNationwide}
          disabled={hasNoCityMatch}
          onPress={() => setIsNationwide(false)}
        />
        <Chip
          label={t('catalog:search.allTurkey')}
          isSelected={showsNationwide}
          onPress={() => setIsNationwide(true)}
        />
      </ChipRow>
      <ListingList
        query={query}
        onOpenListing={onOpenResult}
        empty={<EmptyState title={t('nothingFound')} message={t('catalog:search.empty', { q })} />}
      />
    </>
  );
}
