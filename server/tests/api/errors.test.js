import { describe, expect, it } from 'vitest';
import { encodeCursor } from '../../src/utils/paging.js';
import { createClient, guestApi } from '../support/api.js';

describe('refusals', () => {
  it.each([
    ['/listings?city=atlantis', 'city'],
    ['/listings?limit=1000', 'limit'],
    ['/listings?cursor=not-a-cursor', 'cursor'],
    [`/listings?cursor=${encodeCursor([{ id: 1 }, 2])}`, 'cursor'],
    [`/listings?q=kafe&cursor=${encodeCursor(['a', 'b'])}`, 'cursor'],
    [`/events?cursor=${encodeCursor(['x', 'y'])}`, 'cursor'],
    ['/listings?sort=nearest', 'lat'],
    ['/listings/abc', 'id'],
    ['/map?south=42&west=28&north=41&east=29', 'south'],
  ])('answers %s with a 400 that names %s', async (url, parameterName) => {
    const response = await guestApi.get(url);

    expect(response.status).toBe(400);
    expect(response.body.error.message).toContain(parameterName);
  });

  it('writes the message in the requested language', async () => {
    const response = await guestApi.get('/listings/1').set('Accept-Language', 'tr-TR');

    expect(response.body.error).toEqual({
      code: 'notFound',
      message: 'Bu içerik artık mevcut değil.',
    });
  });

  it('refuses malformed JSON', async () => {
    const response = await guestApi.post('/auth/request').type('json').send('{"email":');

    expect(response.body.error.code).toBe('malformedRequest');
  });

  it('refuses an oversized body', async () => {
    const response = await guestApi.post('/auth/request').send({ email: 'a'.repeat(300_000) });

    expect(response.status).toBe(413);
  });

  it('refuses an unknown token on a public operation', async () => {
    const response = await createClient('unknown').get('/listings');

    expect(response.status).toBe(401);
  });
});
