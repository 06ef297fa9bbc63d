import { useTranslation } from 'react-i18next';
import { CityButton } from '../../components/catalog/CityButton';
import { ListingSearchResults } from '../../components/catalog/ListingSearchResults';
import { RecentSearches } from '../../components/catalog/RecentSearches';
import { Screen, SearchField } from '../../components/ui';
import { useSearchText } from '../../hooks/useSearchText';
import { useRecentSearchStore } from '../../stores/recentSearchStore';

export function SearchScreen() {
  const { t } = useTranslation();
  const { text, setText, q } = useSearchText();
  const addSearch = useRecentSearchStore((state) => state.addSearch);

  function rememberSearch() {
    if (text.trim()) {
      addSearch(text.trim());
    }
  }

  return (
    <Screen
      title={t('search')}
      actions={<CityButton />}
      headerContent={
        <SearchField
          autoFocus
          placeholder={t('home:search')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={rememberSearch}
        />
      }
    >
      {q ? (
        <ListingSearchResults q={q} onOpenResult={rememberSearch} />
      ) : (
        <RecentSearches onSelect={setText} />
      )}
    </Screen>
  );
}
