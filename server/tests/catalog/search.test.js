import { range } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { guestApi } from '../support/api.js';
import { fetchAllPages, listListingNames } from '../support/catalog.js';
import { createListing, createListings, updateListing } from '../support/factories.js';

function createNamedListings(...names) {
  return createListings(names.map((name) => ({ name })));
}

describe('listing search', () => {
  it.each([
    ['İnci Pastanesi', 'inci'],
    ['İnci Pastanesi', 'İNCİ'],
    ['İnci Pastanesi', 'INCI'],
    ['Işık Çiğköfte', 'isik cigkofte'],
    ['Işık Çiğköfte', 'IŞIK'],
    ['Kiralık 2+1 daire', '2+1'],
    ['Galata Kulesi', 'gal'],
    ['Galata Kulesi', 'galata k'],
    ['Galata Kulesi', 'kulesi galata'],
    ['Kahramanmaraşlılar Sofrası', 'kahramanmaraslilar'],
  ])('finds "%s" by "%s"', async (name, q) => {
    await createNamedListings(name, 'Deniz Lokantası');

    expect(await listListingNames({ q })).toEqual([name]);
  });

  it.each(['izmir', 'İzmir’den'])('ignores a suffix after an apostrophe in "%s"', async (q) => {
    await createNamedListings("İzmir'de ulaşım", 'İzmir rehberi');

    expect(await listListingNames({ q })).toHaveLength(2);
  });

  it('compares all of a word that is longer than an index term', async () => {
    await createNamedListings('Kahramanmaraş Sofrası', 'Kahramanmalı Sofrası');

    expect(await listListingNames({ q: 'kahramanmaras' })).toEqual(['Kahramanmaraş Sofrası']);
  });

  it('matches a two-letter word', async () => {
    await createNamedListings('Su siparişi', 'Su faturası');

    expect(await listListingNames({ q: 'su' })).toEqual(['Su siparişi', 'Su faturası']);
  });

  it('narrows the results with a second word', async () => {
    await createNamedListings('Su siparişi', 'Su faturası');

    expect(await listListingNames({ q: 'su faturası' })).toEqual(['Su faturası']);
  });

  it.each(['kafe (', '100%', '%', '_', '🙂', "'; --", '#restaurant x'])(
    'finds nothing for "%s"',
    async (q) => {
      await createNamedListings('Kiralık 2+1 daire');

      expect(await listListingNames({ q })).toEqual([]);
    },
  );

  it('matches an alternative name', async () => {
    await createListing({ name: 'Sultanahmet Camii', alternativeNames: ['Blue Mosque'] });

    expect(await listListingNames({ q: 'blue mosque' })).toEqual(['Sultanahmet Camii']);
  });

  it.each(['pharmacy', 'eczane', 'аптека'])('matches the category word "%s"', async (q) => {
    await createListings([{ name: 'Lale', category: 'pharmacy' }, { name: 'Lodos' }]);

    expect(await listListingNames({ q })).toEqual(['Lale']);
  });

  it('narrows by a district in the query', async () => {
    await createListings([
      { name: 'Lale Kafe', district: 'Beşiktaş' },
      { name: 'Lale Büfe', district: 'Fatih' },
    ]);

    expect(await listListingNames({ q: 'besiktas lale' })).toEqual(['Lale Kafe']);
  });

  it('ranks an exact name above a better-rated listing', async () => {
    await createListings([
      { name: 'Moda Çay Bahçesi', ratingSum: 500, ratingCount: 100 },
      { name: 'Moda' },
    ]);

    expect(await listListingNames({ q: 'moda' })).toEqual(['Moda', 'Moda Çay Bahçesi']);
  });

  it('ranks a landmark above an exact name', async () => {
    await createListings([{ name: 'Topkapı' }, { name: 'Topkapı Sarayı', prominence: 1000 }]);

    expect(await listListingNames({ q: 'topkapi' })).toEqual(['Topkapı Sarayı', 'Topkapı']);
  });

  it.each(['dolmabahxe', 'dolmbahce', 'dolmaabahce', 'odlmabahce', 'dolmabahce sarsyi'])(
    'tolerates the typo in "%s"',
    async (q) => {
      await createNamedListings('Dolmabahçe Sarayı', 'Deniz Lokantası');

      expect(await listListingNames({ q })).toEqual(['Dolmabahçe Sarayı']);
    },
  );

  it('ranks the name that one correction spells exactly first', async () => {
    await createNamedListings('Papatya Fırını', 'Papatya');

    expect(await listListingNames({ q: 'paptaya' })).toEqual(['Papatya', 'Papatya Fırını']);
  });

  it('returns each match once across pages', async () => {
    const names = ['Eczane', 'Merkez Eczanesi', 'Lale'];
    const listings = await createListings(
      range(21).map((index) => ({ name: names[index % 3], category: 'pharmacy' })),
    );

    const items = await fetchAllPages(guestApi, '/listings', { q: 'eczane', limit: 4 });

    expect(items.map((item) => item.id).sort()).toEqual(
      listings.map((listing) => listing.id).sort(),
    );
  });

  it('finds a renamed listing by its new name only', async () => {
    const listing = await createListing({ name: 'Poyraz' });

    await updateListing(listing, { name: 'Meltem' });

    expect(await listListingNames({ q: 'poyraz' })).toEqual([]);
    expect(await listListingNames({ q: 'meltem' })).toEqual(['Meltem']);
  });
});
