import { useTranslation } from 'react-i18next';
import { formatDateRange, formatGuestCount } from '../../utils/bookingText';
import { formatPrice, formatPriceLevel } from '../../utils/format';
import { Chip, ChipRow } from '../ui';

/** Shows the filters that the map took from a list. Pressing one removes it. */
export function MapFilterChips({ category, filters, onChange }) {
  const { t } = useTranslation('catalog');
  const { from, to, guests, maxPrice, openNow, priceLevel, subcategory } = filters;
  const chips = [
    from && { label: formatDateRange({ from, to }), names: ['from', 'to'] },
    guests && {
      label: formatGuestCount({ kind: category, guests: Number(guests) }),
      names: ['guests'],
    },
    maxPrice && {
      label: t('bookings:search.upTo', { price: formatPrice(Number(maxPrice)) }),
      names: ['maxPrice'],
    },
    openNow && { label: t('filters.openNow'), names: ['openNow'] },
    priceLevel && { label: formatPriceLevel(priceLevel), names: ['priceLevel'] },
    subcategory && { label: t(`subcategories.${subcategory}`), names: ['subcategory'] },
  ].filter(Boolean);

  function removeFilters(names) {
    onChange(Object.fromEntries(Object.entries(filters).filter(([name]) => !names.includes(name))));
  }

  if (chips.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {chips.map(({ label, names }) => (
        <Chip
          key={label}
          isSelected
          label={label}
          aria-label={t('map.removeFilter', { label })}
          trailingIcon="close"
          onPress={() => removeFilters(names)}
        />
      ))}
    </ChipRow>
  );
}
