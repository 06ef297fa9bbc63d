import { SUBCATEGORIES } from '../constants/categories.js';
import { db } from '../db.js';
import { listFullArticles } from '../models/articleModel.js';
import { listTopListings } from '../models/cityPackModel.js';
import { addLinkedListings } from './articleService.js';

const LISTINGS_PER_CATEGORY = 40;
const NEWS_COUNT = 20;

async function listTopCityListings(city) {
  const listings = [];
  for (const category of Object.keys(SUBCATEGORIES)) {
    listings.push(...(await listTopListings(db, { city, category }, LISTINGS_PER_CATEGORY)));
  }
  return listings;
}

/** Returns what the app stores to show `city` with no connection. */
export async function getCityPack(city, language) {
  return {
    articles: await addLinkedListings(await listFullArticles(db, language, NEWS_COUNT)),
    listings: await listTopCityListings(city),
  };
}
