import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CityButton } from '../../components/catalog/CityButton';
import { ListingSearchResults } from '../../components/catalog/ListingSearchResults';
import { RecentSearches } from '../../components/catalog/RecentSearches';
import { EventSearchResults } from '../../components/events/EventSearchResults';
import { ArticleSearchResults } from '../../components/guide/ArticleSearchResults';
import { Screen, SearchField, SegmentedControl } from '../../components/ui';
import { useSearchResults } from '../../hooks/home/useSearchResults';
import { useSearchText } from '../../hooks/useSearchText';
import { useRecentSearchStore } from '../../stores/recentSearchStore';
import { joinDetails } from '../../utils/format';

const RESULT_LISTS = {
  places: ListingSearchResults,
  events: EventSearchResults,
  articles: ArticleSearchResults,
};
const SEGMENTS = Object.keys(RESULT_LISTS);

function formatResultCount({ data, hasNextPage }) {
  return data?.length > 0 && `${data.length}${hasNextPage ? '+' : ''}`;
}

function mayHaveResults({ data, isLoading }) {
  return isLoading || data?.length > 0;
}

export function SearchScreen() {
  const { t } = useTranslation('home');
  const { text, setText, q } = useSearchText();
  const addSearch = useRecentSearchStore((state) => state.addSearch);
  const results = useSearchResults(q);
  const [chosenSegment, setChosenSegment] = useState(null);
  // Until the user chooses, the first segment with results is shown, so a question finds its article.
  const segment =
    chosenSegment ?? SEGMENTS.find((name) => mayHaveResults(results[name].query)) ?? SEGMENTS[0];
  const ResultList = RESULT_LISTS[segment];

  function storeSearch() {
    if (text.trim()) {
      addSearch(text.trim());
    }
  }

  const headerContent = (
    <>
      <SearchField
        autoFocus
        placeholder={t('search')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={storeSearch}
      />
      {q && (
        <SegmentedControl
          isInHeader
          options={SEGMENTS.map((value) => ({
            value,
            label: joinDetails(t(`segments.${value}`), formatResultCount(results[value].query)),
          }))}
          value={segment}
          onChange={setChosenSegment}
        />
      )}
    </>
  );

  return (
    <Screen title={t('common:search')} actions={<CityButton />} headerContent={headerContent}>
      {q ? (
        <ResultList q={q} {...results[segment]} onOpenResult={storeSearch} />
      ) : (
        <RecentSearches onSelect={setText} />
      )}
    </Screen>
  );
}
