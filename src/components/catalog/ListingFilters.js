import { useTranslation } from 'react-i18next';
import { BOOKABLE_CATEGORIES } from '../../constants/bookings';
import { CATEGORIES, HEALTH_AND_STATE_CATEGORIES, PRICE_LEVELS } from '../../constants/categories';
import { useLocateUser } from '../../hooks/usePosition';
import { formatPrice, formatPriceLevel } from '../../utils/format';
import { Chip, ChipRow, OptionChip } from '../ui';

const MAX_PRICES = [1000, 1500, 2000, 3000, 5000, 10_000];

/** `filters` holds query parameters of `GET /listings`. `onChange` receives the changed ones. */
export function ListingFilters({ category, filters, onChange }) {
  const { t } = useTranslation('catalog');
  const { locateUser } = useLocateUser();
  const subcategories = CATEGORIES[category].subcategories.filter((name) => name !== 'other');
  const priceOptions = [
    { value: undefined, label: t('filters.anyPrice') },
    ...PRICE_LEVELS.map((value) => ({
      value,
      label: formatPriceLevel(value),
      description: t(`priceLevels.${value}`),
    })),
  ];
  const isBookable = BOOKABLE_CATEGORIES.includes(category);
  const maxPriceOptions = [
    { value: undefined, label: t('filters.anyPrice') },
    ...MAX_PRICES.map((value) => ({
      value,
      label: t('bookings:search.upTo', { price: formatPrice(value) }),
    })),
  ];
  const sortOptions = [
    { value: undefined, label: t('filters.recommended') },
    { value: 'nearest', label: t('filters.nearest') },
    ...(isBookable ? [{ value: 'price', label: t('bookings:search.cheapest') }] : []),
  ];

  async function changeSort(sort) {
    const position = sort === 'nearest' ? await locateUser() : {};
    if (position) {
      onChange({ sort, lat: position.lat, lng: position.lng });
    }
  }

  function toggleFilter(name, value) {
    onChange({ [name]: filters[name] === value ? undefined : value });
  }

  const sortChip = (
    <OptionChip
      title={t('filters.sort')}
      options={sortOptions}
      value={filters.sort}
      onChange={changeSort}
    />
  );
  return (
    <ChipRow>
      {isBookable && sortChip}
      {isBookable && (
        <OptionChip
          title={t('business:offers.price', { context: category })}
          label={t('bookings:search.maxPrice')}
          options={maxPriceOptions}
          value={filters.maxPrice}
          onChange={(maxPrice) => onChange({ maxPrice })}
        />
      )}
      <Chip
        label={t('filters.openNow')}
        isSelected={filters.openNow}
        onPress={() => toggleFilter('openNow', true)}
      />
      {!HEALTH_AND_STATE_CATEGORIES.includes(category) && (
        <OptionChip
          title={t('filters.price')}
          label={t('filters.price')}
          options={priceOptions}
          value={filters.priceLevel}
          onChange={(priceLevel) => onChange({ priceLevel })}
        />
      )}
      {!isBookable && sortChip}
      {subcategories.map((subcategory) => (
        <Chip
          key={subcategory}
          label={t(`subcategories.${subcategory}`)}
          isSelected={filters.subcategory === subcategory}
          onPress={() => toggleFilter('subcategory', subcategory)}
        />
      ))}
    </ChipRow>
  );
}
