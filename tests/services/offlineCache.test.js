import { serializeCache } from '../../src/services/offlineCache';

function buildQuery(dataUpdatedAt) {
  return { queryKey: [dataUpdatedAt], state: { dataUpdatedAt, data: 'x'.repeat(250_000) } };
}

describe('serializeCache', () => {
  it('drops the oldest queries when the cache exceeds its size limit', () => {
    const cache = { clientState: { queries: [1, 3, 2].map(buildQuery) } };

    const { queries } = JSON.parse(serializeCache(cache)).clientState;

    expect(queries.map((query) => query.queryKey)).toEqual([[3], [2]]);
  });

  it('keeps an old booking before newer queries', () => {
    const booking = { ...buildQuery(1), queryKey: ['bookings'] };
    const cache = { clientState: { queries: [buildQuery(2), buildQuery(3), booking] } };

    const { queries } = JSON.parse(serializeCache(cache)).clientState;

    expect(queries.map((query) => query.queryKey)).toEqual([['bookings'], [3]]);
  });
});
