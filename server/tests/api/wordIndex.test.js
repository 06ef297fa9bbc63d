import { describe, expect, it } from 'vitest';
import { down, up } from '../../migrations/370_create_word_indexes.js';
import { db } from '../../src/db.js';
import { saveAdVersion } from '../../src/models/adModel.js';
import { guestApi } from '../support/api.js';
import { buildAdInput, createActiveAd } from '../support/adFactories.js';
import { createUser } from '../support/factories.js';
import { createMember } from '../support/members.js';

async function findAdTitles(q) {
  const { body } = await guestApi.get('/ads').query({ q }).expect(200);
  return body.items.map(({ title }) => title);
}

async function findMemberNames(q) {
  const { api } = await createMember();
  const { body } = await api.get('/members').query({ q }).expect(200);
  return body.items.map(({ displayName }) => displayName);
}

async function recreateIndexes() {
  await down(db);
  await up(db);
}

describe('ad search', () => {
  it('requires every word of the query', async () => {
    const seller = await createUser();
    await createActiveAd(seller, { title: 'Mavi koltuk' });
    await createActiveAd(seller, { title: 'Gri koltuk' });

    expect(await findAdTitles('gri koltuk')).toEqual(['Gri koltuk']);
  });

  it('finds a word that is longer than an index entry', async () => {
    const title = 'Çekoslovakyalılaştıramadıklarımızdan';
    await createActiveAd(await createUser(), { title });

    expect(await findAdTitles(title)).toEqual([title]);
  });

  it('finds an edited ad by its new title', async () => {
    const id = await createActiveAd(await createUser(), { title: 'Mavi koltuk' });
    const ad = await db('ads').where({ id }).first();

    await saveAdVersion(db, ad, buildAdInput({ title: 'Ahşap masa' }));
    await db('ads').update({
      status: 'active',
      publishedAt: ad.publishedAt,
      expiresAt: ad.expiresAt,
    });

    expect(await findAdTitles('ahsap')).toEqual(['Ahşap masa']);
  });
});

describe('member search', () => {
  it('finds a renamed member by the new name', async () => {
    const member = await createMember({ displayName: 'Deniz Aksoy' });

    await member.api.patch('/me').send({ displayName: 'Deniz Işık' }).expect(200);

    expect(await findMemberNames('isik')).toEqual(['Deniz Işık']);
  });
});

describe('the word index migration', () => {
  it('indexes the stored ads', async () => {
    await createActiveAd(await createUser(), { title: 'Işıklı ayna' });

    await recreateIndexes();

    expect(await findAdTitles('isik')).toEqual(['Işıklı ayna']);
  });

  it('indexes the stored members', async () => {
    await createUser({ displayName: 'Ayşe Ayşe Öztürk' });

    await recreateIndexes();

    expect(await findMemberNames('ozturk')).toEqual(['Ayşe Ayşe Öztürk']);
  });
});
