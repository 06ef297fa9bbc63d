import { countBy, range } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { addToNow } from '../../src/utils/turkeyTime.js';
import { guestApi } from '../support/api.js';
import { fetchAllPages } from '../support/catalog.js';
import { createListings, updateListing } from '../support/factories.js';
import { buildArticle, createArticle } from '../support/guideFactories.js';
import { createModerator } from '../support/members.js';

async function listTitles(query, language = 'en') {
  const { body } = await guestApi
    .get('/articles')
    .set('Accept-Language', language)
    .query(query)
    .expect(200);
  return body.items.map((article) => article.title);
}

async function createTitledArticles(...titles) {
  for (const title of titles) {
    await createArticle({ title });
  }
}

async function createTranslations() {
  await createArticle({ slug: 'permit', title: 'Residence permit', tags: ['ikamet'] });
  await createArticle({
    slug: 'permit',
    language: 'ru',
    title: 'Вид на жительство',
    tags: ['ikamet'],
  });
}

describe('article lists', () => {
  it('shows English only where a translation is missing', async () => {
    await createTranslations();
    await createArticle({ title: 'Tipping' });

    expect(await listTitles({}, 'ru')).toEqual(['Вид на жительство', 'Tipping']);
  });

  it('lists an audience by topic, without the help on the app', async () => {
    await createArticle({ title: 'Taxis', type: 'faqTourist', topic: 'transport' });
    await createArticle({ title: 'Seasons', topic: 'planning' });
    await createArticle({ title: 'Sign-in', type: 'faqTourist', topic: 'app' });
    await createArticle({ title: 'Schools', type: 'relocation' });

    expect(await listTitles({ audience: 'tourist' })).toEqual(['Seasons', 'Taxis']);
  });

  it('lists the news of a city and of the country, newest first', async () => {
    await createArticle({
      type: 'news',
      title: 'Local',
      city: 'izmir',
      publishedAt: addToNow(-1, 'day'),
    });
    await createArticle({ type: 'news', title: 'National' });
    await createArticle({ type: 'news', title: 'Other city', city: 'ankara' });

    expect(await listTitles({ type: 'news', city: 'izmir' })).toEqual(['National', 'Local']);
  });
});

describe('article search', () => {
  it.each(['izmir', 'İzmir’den'])('finds both İzmir articles by "%s"', async (q) => {
    await createTitledArticles("İzmir'de ulaşım", 'İzmir rehberi');

    expect(await listTitles({ q })).toHaveLength(2);
  });

  it('matches a two-letter word only as a whole word', async () => {
    await createTitledArticles('Su siparişi', 'Su faturası', 'Summer');

    expect(await listTitles({ q: 'su' })).toEqual(['Su siparişi', 'Su faturası']);
  });

  it('ranks the article with both words first', async () => {
    await createTitledArticles('Su siparişi', 'Su faturası');

    expect((await listTitles({ q: 'su faturası' }))[0]).toBe('Su faturası');
  });

  it('ranks a title above a mention in the text', async () => {
    await createArticle({ title: 'Arrival', body: 'A ferry, another ferry and a third ferry.' });
    await createArticle({ title: 'Ferries' });

    expect(await listTitles({ q: 'ferry' })).toEqual(['Ferries', 'Arrival']);
  });

  it.each([
    ['2+1', 1],
    ['kiralk', 1],
    ['kafe (', 0],
    ['100%', 0],
    ['%', 0],
    ['😀', 0],
  ])('answers "%s" with %i results', async (q, expectedCount) => {
    await createTitledArticles('Kiralık 2+1 daire');

    expect(await listTitles({ q })).toHaveLength(expectedCount);
  });

  it.each([
    ['ikamet', 'ru', 'Вид на жительство'],
    ['ikamet', 'tr', 'Residence permit'],
    ['вид на жительство', 'en', 'Вид на жительство'],
  ])('answers "%s" for language %s with "%s"', async (q, language, expectedTitle) => {
    await createTranslations();

    expect(await listTitles({ q }, language)).toEqual([expectedTitle]);
  });

  it('does not treat "taxi" as an inflection of "tax"', async () => {
    await createTitledArticles('Tax number', 'Taxis');

    expect(await listTitles({ q: 'taxi' })).toEqual(['Taxis']);
  });

  it('applies the type filter', async () => {
    await createArticle({ title: 'Ferry guide' });
    await createArticle({ title: 'Ferry news', type: 'news' });

    expect(await listTitles({ q: 'ferry', type: 'news' })).toEqual(['Ferry news']);
  });

  it('returns each result once across pages', async () => {
    await createTitledArticles('Ferry 1', 'Ferry 2', 'Ferry 3');

    const articles = await fetchAllPages(guestApi, '/articles', { q: 'ferry', limit: 2 });

    expect(articles.map((article) => article.title)).toEqual(['Ferry 1', 'Ferry 2', 'Ferry 3']);
  });
});

describe('article detail', () => {
  it.each([
    ['ru', 'ru'],
    ['tr', 'en'],
  ])('resolves a slug for language %s to %s', async (language, expectedLanguage) => {
    await createTranslations();

    const { body } = await guestApi.get('/articles/permit').set('Accept-Language', language);

    expect(body.language).toBe(expectedLanguage);
  });

  it('omits a linked listing that is no longer public', async () => {
    const [visibleListing, hiddenListing] = await createListings([{}, {}]);
    const article = await createArticle({
      linkedListingIds: [hiddenListing.id, visibleListing.id],
    });
    await updateListing(hiddenListing, { status: 'hidden' });

    const { body } = await guestApi.get(`/articles/${article.id}`);

    expect(body.linkedListingIds).toEqual([visibleListing.id]);
  });
});

describe('article editor', () => {
  it('reindexes an edited article', async () => {
    const moderator = await createModerator();
    const article = await createArticle({ title: 'Ferries' });

    await moderator.api
      .put(`/moderation/articles/${article.id}`)
      .send(buildArticle({ title: 'Trams' }))
      .expect(204);

    expect(await listTitles({ q: 'tram' })).toEqual(['Trams']);
    expect(await listTitles({ q: 'ferries' })).toEqual([]);
  });

  it('refuses a second translation into one language', async () => {
    const moderator = await createModerator();
    await createTranslations();

    const response = await moderator.api
      .post('/moderation/articles')
      .send(buildArticle({ slug: 'permit' }));

    expect(response.body.error.code).toBe('slugTaken');
  });

  it('finds every translation', async () => {
    const moderator = await createModerator();
    await createTranslations();

    expect((await moderator.api.get('/moderation/articles?q=ikamet')).body.items).toHaveLength(2);
  });
});

describe('GET /city-packs/{city}', () => {
  it('holds at most 40 approved listings of each category of the city', async () => {
    await createListings([
      ...range(41).map(() => ({})),
      { category: 'hotel' },
      { category: 'shop', status: 'pending' },
      { category: 'shop', city: 'izmir' },
    ]);

    const { body } = await guestApi.get('/city-packs/istanbul').expect(200);

    expect(countBy(body.listings, 'category')).toEqual({ restaurant: 40, hotel: 1 });
  });
});
