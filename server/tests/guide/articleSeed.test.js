import { describe, expect, it } from 'vitest';
import { seed as seedLandmarks } from '../../seeds/020_landmarks.js';
import { seed as seedArticles } from '../../seeds/200_articles.js';
import { db } from '../../src/db.js';
import { guestApi } from '../support/api.js';

const PERMIT = 'residence-permit-application';

const ANSWERS = {
  'residence permit': PERMIT,
  ikamet: PERMIT,
  'вид на жительство': PERMIT,
  'order water': 'ordering-water',
  tüp: 'ordering-gas',
  TUP: 'ordering-gas',
  'How do I apply for a residence permit?': PERMIT,
  'How do I get from Istanbul airport?': 'istanbul-airports',
  'How do I see a doctor?': 'finding-a-doctor',
  'where can I pay my electricity bill': 'paying-bills',
  'I lost my passport': 'emergencies',
  'what to see in Antalya': 'antalya',
  'is tap water safe': 'travel-health',
  'my landlord wants to raise the rent': 'renting',
  'pharmcy at night': 'on-duty-pharmacies',
  'Как заказать воду?': 'ordering-water',
  'сколько можно жить без визы': 'stay-limit',
  'как продлить ВНЖ': PERMIT,
  'Как добраться из аэропорта Стамбула?': 'istanbul-airports',
  'Как записаться к врачу?': 'finding-a-doctor',
  'где поменять деньги': 'money',
  'что посмотреть в Каппадокии': 'cappadocia',
  'İkamet izni başvurusu nasıl yapılır?': PERMIT,
  'Su siparişi nasıl verilir?': 'ordering-water',
  'Doktor randevusu nasıl alınır?': 'finding-a-doctor',
  'İstanbul havalimanı ulaşımı nasıl?': 'istanbul-airports',
};

describe('article seed', () => {
  it('puts the answer to each question in the first three results', async () => {
    await seedArticles(db);

    for (const [q, expectedSlug] of Object.entries(ANSWERS)) {
      const { body } = await guestApi.get('/articles').query({ q, limit: 3 }).expect(200);
      expect
        .soft(
          body.items.map((article) => article.slug),
          q,
        )
        .toContain(expectedSlug);
    }
  });

  it('has every article in English and Russian', async () => {
    await seedArticles(db);

    const listSlugs = (language) =>
      db('articles').where({ language }).orderBy('slug').pluck('slug');

    expect(await listSlugs('en')).toHaveLength(64);
    expect(await listSlugs('ru')).toEqual(await listSlugs('en'));
  });

  it('links only to articles that exist', async () => {
    await seedArticles(db);
    const articles = await db('articles');

    const linkedSlugs = articles.flatMap(({ body }) =>
      [...body.matchAll(/turkuaz:\/\/articles\/([^)]+)/g)].map((match) => match[1]),
    );

    expect(articles.map((article) => article.slug)).toEqual(expect.arrayContaining(linkedSlugs));
  });

  it('links each of the six city guides to at least six landmarks', async () => {
    await seedLandmarks(db);
    await seedArticles(db);

    const { body } = await guestApi.get('/city-packs/istanbul').expect(200);

    const cityGuides = body.articles.filter((article) => article.linkedListings.length >= 6);
    expect(cityGuides.map((article) => article.city)).toEqual([
      'istanbul',
      'antalya',
      'nevsehir',
      'izmir',
      'mugla',
      'ankara',
    ]);
  });

  it('keeps a deletion when it runs again', async () => {
    await seedArticles(db);
    await db('articles').where({ slug: 'tipping' }).delete();

    await seedArticles(db);

    expect((await guestApi.get('/articles/tipping')).status).toBe(404);
  });
});
