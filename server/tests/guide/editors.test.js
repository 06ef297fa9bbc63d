import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { postEditorItem } from '../support/editors.js';

describe.each([
  ['articles', 'title'],
  ['events', 'title'],
  ['channels', 'name'],
  ['providers', 'name'],
  ['banners', 'title'],
])('%s editor', (resource, nameField) => {
  it('stores an edit', async () => {
    const { api, input, path } = await postEditorItem(resource);

    await api
      .put(path)
      .send({ ...input, [nameField]: 'Işıklı' })
      .expect(204);

    expect((await api.get(path)).body[nameField]).toBe('Işıklı');
  });

  it('finds an item by its normalized name', async () => {
    await postEditorItem(resource);
    const { api, body } = await postEditorItem(resource, { [nameField]: 'Işıklı' });

    expect((await api.get(`/moderation/${resource}?q=isikli`)).body.items).toMatchObject([
      { id: body.id },
    ]);
  });

  it('lists a new item first', async () => {
    await postEditorItem(resource);

    const { api, body } = await postEditorItem(resource);

    expect((await api.get(`/moderation/${resource}`)).body.items[0].id).toBe(body.id);
  });

  it('refuses an edit of a deleted item', async () => {
    const { api, input, path } = await postEditorItem(resource);
    await api.delete(path).expect(204);

    expect((await api.put(path).send(input)).status).toBe(404);
  });

  it('logs each action', async () => {
    const { api, input, path } = await postEditorItem(resource);
    await api.put(path).send(input);
    await api.delete(path);

    expect(await db('moderationActions').orderBy('id').pluck('action')).toEqual([
      'create',
      'update',
      'delete',
    ]);
  });
});

describe('editor input', () => {
  it.each([
    ['events', { endsAt: '2099-07-10T17:00:00Z' }, 'endBeforeStart'],
    ['events', { venueListingId: '999999' }, 'linkedListingMissing'],
    ['articles', { linkedListingIds: ['999999'] }, 'linkedListingMissing'],
    ['channels', { streamUrl: 'http://radio.example/live' }, 'httpsRequired'],
    ['providers', { paymentUrl: 'javascript:alert(1)' }, 'invalidUrl'],
    ['banners', { url: 'http://sail.example' }, 'httpsRequired'],
    ['banners', { url: null }, 'bannerTargetRequired'],
    ['banners', { endDate: '2020-01-01' }, 'endBeforeStart'],
  ])('refuses %s with %j', async (resource, fields, expectedCode) => {
    const { body } = await postEditorItem(resource, fields);

    expect(body.error.code).toBe(expectedCode);
  });
});
