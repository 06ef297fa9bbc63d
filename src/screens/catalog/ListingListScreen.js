import { useTranslation } from 'react-i18next';
import { BookingSearchBar } from '../../components/bookings/BookingSearchBar';
import { AddBusinessLink } from '../../components/business/AddBusinessLink';
import { CityButton } from '../../components/catalog/CityButton';
import { ListingFilters } from '../../components/catalog/ListingFilters';
import { ListingList } from '../../components/catalog/ListingList';
import {
  Button,
  EmptyState,
  FloatingButton,
  Screen,
  SearchField,
  SegmentedControl,
} from '../../components/ui';
import { BOOKABLE_CATEGORIES } from '../../constants/bookings';
import { HEALTH_AND_STATE_CATEGORIES } from '../../constants/categories';
import { changeArea, useArea } from '../../hooks/catalog/useArea';
import { useListingFilters } from '../../hooks/catalog/useListingFilters';
import { useListings } from '../../hooks/catalog/useListings';
import { useSearchText } from '../../hooks/useSearchText';
import { getAreaName } from '../../utils/listingText';
import { createListMapParams } from '../../utils/mapParams';

export function ListingListScreen({ navigation, route }) {
  const { t } = useTranslation('catalog');
  const { category } = route.params;
  const area = useArea();
  const { text, setText, q } = useSearchText();
  const { filters, hasFilters, changeFilters, clearFilters } = useListingFilters(category);
  const params = { city: area.city, district: area.district, category, q, ...filters };
  const query = useListings(params);
  const isHealthAndState = HEALTH_AND_STATE_CATEGORIES.includes(category);
  const isFiltered = Boolean(q) || hasFilters;

  function changeCategory(nextCategory) {
    changeFilters({ subcategory: undefined });
    navigation.setParams({ category: nextCategory });
  }

  function clearSearchAndFilters() {
    clearFilters();
    setText('');
  }

  const headerContent = (
    <>
      {isHealthAndState && (
        <SegmentedControl
          isInHeader
          options={HEALTH_AND_STATE_CATEGORIES.map((value) => ({
            value,
            label: t(`categories.${value}.title`),
          }))}
          value={category}
          onChange={changeCategory}
        />
      )}
      <SearchField
        placeholder={t(`categories.${category}.search`)}
        value={text}
        onChangeText={setText}
      />
      {BOOKABLE_CATEGORIES.includes(category) && <BookingSearchBar kind={category} />}
    </>
  );
  const emptyState = (
    <EmptyState
      title={t('common:nothingFound')}
      message={t(isFiltered ? 'list.emptyFiltered' : 'list.empty', { area: getAreaName(area) })}
    >
      {isFiltered ? (
        <Button label={t('common:clearFilters')} onPress={clearSearchAndFilters} />
      ) : (
        <Button variant="secondary" label={t('list.changeArea')} onPress={changeArea} />
      )}
      <AddBusinessLink />
    </EmptyState>
  );

  return (
    <Screen
      title={t(isHealthAndState ? 'healthAndState' : `categories.${category}.title`)}
      actions={<CityButton />}
      headerContent={headerContent}
    >
      <ListingFilters category={category} filters={filters} onChange={changeFilters} />
      <ListingList query={query} empty={emptyState} />
      {query.data?.length > 0 && (
        <FloatingButton
          isCentered
          isCompact
          variant="selected"
          icon="map"
          label={t('common:tabs.map')}
          onPress={() => navigation.navigate('ListingMap', createListMapParams(query.data, params))}
        />
      )}
    </Screen>
  );
}
