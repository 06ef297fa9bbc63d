import { matchesSearch } from '../../src/utils/searchText';

describe('matchesSearch', () => {
  it.each([
    ['İnci Pastanesi', 'inci'],
    ['İnci Pastanesi', 'İNCİ'],
    ['İnci Pastanesi', 'INCI'],
    ['Işık Çiğköfte', 'isik cigkofte'],
    ["İzmir'de ulaşım", 'İzmir’den'],
    ['Kiralık 2+1 daire', '2+1'],
  ])('matches "%s" with "%s"', (text, query) => {
    expect(matchesSearch(text, query)).toBe(true);
  });

  it.each(['kafe (', '100%', '3+1'])('does not match "Kiralık 2+1 daire" with "%s"', (query) => {
    expect(matchesSearch('Kiralık 2+1 daire', query)).toBe(false);
  });
});
