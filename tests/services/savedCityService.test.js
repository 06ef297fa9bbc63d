import { readSavedContent, removeSavedCity, saveCity } from '../../src/services/savedCityService';
import { useSavedCityStore } from '../../src/stores/savedCityStore';
import { selectSavedArticles } from '../../src/utils/savedArticles';
import { selectSavedListings } from '../../src/utils/savedListings';
import { buildListing } from '../support/factories';
import { buildArticle } from '../support/guideFactories';
import { mockApi } from '../support/mockApi';

function mockCityPacks({ articles = [buildArticle()], listings = [buildListing()] } = {}) {
  mockApi({
    'GET /city-packs/istanbul': { articles, listings },
    'GET /city-packs/izmir': { articles, listings },
  });
}

async function saveContent(pack) {
  mockCityPacks(pack);
  await saveCity('istanbul');
  return readSavedContent();
}

afterEach(() => useSavedCityStore.setState(useSavedCityStore.getInitialState()));

describe('saved city storage', () => {
  it('replaces the copy of a city on update', async () => {
    await saveContent();

    const { listings } = await saveContent({ listings: [buildListing({ id: '11' })] });

    expect(listings).toMatchObject([{ id: '11' }]);
  });

  it('refuses a value that Android could not read, counting bytes', async () => {
    mockCityPacks({ articles: [buildArticle({ body: 'я'.repeat(1_000_000) })] });

    await expect(saveCity('istanbul')).rejects.toThrow('no room');
  });

  it('keeps the saved cities when another exceeds the total limit', async () => {
    await saveContent({ listings: [buildListing({ description: 'a'.repeat(1_300_000) })] });

    await expect(saveCity('izmir')).rejects.toThrow('no room');

    expect(useSavedCityStore.getState().cities).toMatchObject([{ city: 'istanbul' }]);
  });

  it('keeps the articles until the last city is removed', async () => {
    await saveContent();
    await saveCity('izmir');

    await removeSavedCity('izmir');
    expect((await readSavedContent()).articles).toHaveLength(1);

    await removeSavedCity('istanbul');
    expect(await readSavedContent()).toEqual({ articles: [], listings: [] });
  });
});

describe('saved content search', () => {
  it.each([
    ['how do I order a TÜP', '2'],
    ['как заказать воды', '3'],
  ])('ranks the answer to "%s" first', async (q, expectedId) => {
    const content = await saveContent({
      articles: [
        buildArticle({ id: '1' }),
        buildArticle({ id: '2', title: 'How do I order gas?', tags: ['tüp'] }),
        buildArticle({ id: '3', title: 'Как заказать воду?' }),
      ],
    });

    expect(selectSavedArticles(content, { q })[0].id).toBe(expectedId);
  });

  it.each([
    [{ q: 'INCI' }, ['1']],
    [{ category: 'hotel' }, ['2']],
    [{ openNow: true }, []],
    [{ sort: 'nearest', lat: 41.1, lng: 29.03 }, ['2', '1']],
    [{ city: 'ankara' }, undefined],
    [{ from: '2027-07-10' }, undefined],
  ])('answers the listing filters %j', async (params, expectedIds) => {
    const content = await saveContent({
      listings: [
        buildListing({ id: '1', name: 'İnci Pastanesi' }),
        buildListing({ id: '2', category: 'hotel', lat: 41.1 }),
      ],
    });

    expect(selectSavedListings(content, params)?.map(({ id }) => id)).toEqual(expectedIds);
  });
});
