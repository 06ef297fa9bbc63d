import { countBy } from 'lodash-es';
import { beforeEach, describe, expect, it } from 'vitest';
import { seed as seedChannels } from '../../seeds/220_channels.js';
import { db } from '../../src/db.js';
import { guestApi } from '../support/api.js';
import { fetchAllPages } from '../support/catalog.js';

beforeEach(() => seedChannels(db));

describe('channel catalog', () => {
  it('has 27 TV and 20 radio channels', async () => {
    expect(countBy(await fetchAllPages(guestApi, '/channels'), 'kind')).toEqual({
      tv: 27,
      radio: 20,
    });
  });

  it('filters by kind and language', async () => {
    const { body } = await guestApi.get('/channels?kind=tv&language=en');

    expect(body.items.map((channel) => channel.name)).toEqual(['TRT World', 'A News']);
  });
});
