import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdCard, AdGridSkeleton } from '../../components/ads/AdCard';
import { NewAdButton } from '../../components/ads/NewAdButton';
import { CityButton } from '../../components/catalog/CityButton';
import { Button, ChipTabs, EmptyState, PagedList, Screen, SearchField } from '../../components/ui';
import { AD_CATEGORIES } from '../../constants/ads';
import { useAds } from '../../hooks/ads/useAds';
import { useArea } from '../../hooks/catalog/useArea';
import { useSearchText } from '../../hooks/useSearchText';
import { getCityName } from '../../utils/listingText';

export function AdsScreen() {
  const { t } = useTranslation('ads');
  const { city } = useArea();
  const { text, setText, q } = useSearchText();
  const [category, setCategory] = useState();
  const hasFilters = Boolean(q || category);
  const categoryOptions = [
    { value: undefined, label: t('common:all') },
    ...Object.keys(AD_CATEGORIES).map((value) => ({ value, label: t(`categories.${value}`) })),
  ];

  function clearFilters() {
    setCategory(undefined);
    setText('');
  }

  const emptyState = (
    <EmptyState
      title={t('common:nothingFound')}
      message={t(hasFilters ? 'catalog:list.emptyFiltered' : 'empty', { area: getCityName(city) })}
    >
      {hasFilters && <Button label={t('common:clearFilters')} onPress={clearFilters} />}
    </EmptyState>
  );
  return (
    <Screen
      title={t('title')}
      actions={<CityButton />}
      headerContent={<SearchField placeholder={t('search')} value={text} onChangeText={setText} />}
    >
      <ChipTabs options={categoryOptions} value={category} onChange={setCategory} />
      <PagedList
        query={useAds({ city, category, q })}
        numColumns={2}
        skeleton={<AdGridSkeleton />}
        renderItem={(ad) => <AdCard ad={ad} />}
        empty={emptyState}
      />
      <NewAdButton />
    </Screen>
  );
}
