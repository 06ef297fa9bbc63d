import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCityPack } from '../api/articles';
import i18n from '../locales/i18n';
import { selectTotalByteCount, useSavedCityStore } from '../stores/savedCityStore';
import { addArticleWords } from '../utils/savedArticles';

// On Android, AsyncStorage holds 2 MB per value and 6 MB in all. The query cache takes up to 1.8 MB.
const MAX_VALUE_BYTES = 1_800_000;
export const MAX_SAVED_BYTES = 2_500_000;

const ARTICLES_KEY = 'savedArticles';

function getListingsKey(city) {
  return `savedListings:${city}`;
}

function countBytes(text) {
  return new TextEncoder().encode(text).length;
}

function listOtherCities(city) {
  return useSavedCityStore.getState().cities.filter((entry) => entry.city !== city);
}

async function readRecords(key) {
  return JSON.parse(await AsyncStorage.getItem(key)) ?? [];
}

/** Downloads or updates `city`. If it does not fit, the stored copies stay as they are. */
export async function saveCity(city) {
  const { articles, listings } = await getCityPack(city);
  const [articlesJson, listingsJson] = [articles, listings].map((records) =>
    JSON.stringify(records),
  );
  const [articleByteCount, byteCount] = [articlesJson, listingsJson].map(countBytes);
  const entry = {
    city,
    savedAt: new Date().toISOString(),
    listingCount: listings.length,
    byteCount,
  };
  const index = {
    cities: [entry, ...listOtherCities(city)],
    articleCount: articles.length,
    articleByteCount,
  };

  if (
    Math.max(articleByteCount, byteCount) > MAX_VALUE_BYTES ||
    selectTotalByteCount(index) > MAX_SAVED_BYTES
  ) {
    throw new Error(i18n.t('tools:savedCities.storageFull'));
  }
  try {
    await AsyncStorage.multiSet([
      [ARTICLES_KEY, articlesJson],
      [getListingsKey(city), listingsJson],
    ]);
  } catch (error) {
    throw new Error(i18n.t('tools:savedCities.storageFull'), { cause: error });
  }
  useSavedCityStore.setState(index);
}

/** The articles are removed with the last city. */
export async function removeSavedCity(city) {
  const cities = listOtherCities(city);
  useSavedCityStore.setState({ cities });
  await AsyncStorage.removeItem(getListingsKey(city));
  if (cities.length === 0) {
    useSavedCityStore.setState({ articleCount: 0, articleByteCount: 0 });
    await AsyncStorage.removeItem(ARTICLES_KEY);
  }
}

/** Photos are not downloaded, so the records drop them in favour of the bundled illustrations. */
export async function readSavedContent() {
  const { cities } = useSavedCityStore.getState();
  const [articles, ...listingsByCity] = await Promise.all(
    [ARTICLES_KEY, ...cities.map(({ city }) => getListingsKey(city))].map(readRecords),
  );
  return {
    articles: articles.map((article) => addArticleWords({ ...article, photo: null })),
    listings: listingsByCity.flat().map((listing) => ({ ...listing, thumbUrl: null, photos: [] })),
  };
}
