import { range, uniqBy } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { seed as seedProviders } from '../../seeds/210_utility_providers.js';
import { db } from '../../src/db.js';
import { CITIES } from '../../src/utils/areas.js';
import { guestApi } from '../support/api.js';
import { createMember } from '../support/members.js';

const REMINDER = { utility: 'gas', providerName: 'İGDAŞ', subscriberNo: '0042 17', dueDay: 12 };

async function findProvider(city, name, language = 'en') {
  await seedProviders(db);
  const { body } = await guestApi
    .get('/bills/providers')
    .query({ city })
    .set('Accept-Language', language);
  return body.items.find((provider) => provider.name === name);
}

function postReminder(member, fields) {
  return member.api.post('/bills/reminders').send({ ...REMINDER, ...fields });
}

async function listReminders(member) {
  return (await member.api.get('/bills/reminders')).body.items;
}

describe('utility providers', () => {
  it('covers all four utilities in each of the 81 provinces', async () => {
    await seedProviders(db);

    for (const { city } of CITIES) {
      const { body } = await guestApi.get('/bills/providers').query({ city });
      expect(uniqBy(body.items, 'utility'), city).toHaveLength(4);
    }
  });

  it.each([
    ['istanbul', 'İGDAŞ', { linkType: 'payment', url: 'https://oim.igdas.com.tr' }],
    ['antalya', 'Enerya Antalya', { linkType: 'website', url: 'https://www.enerya.com.tr' }],
    ['mus', 'Muş Belediyesi', { linkType: 'eDevlet', url: 'https://www.turkiye.gov.tr' }],
  ])('links %s’s %s to its best confirmed address', async (city, name, expectedLink) => {
    expect(await findProvider(city, name)).toMatchObject(expectedLink);
  });

  it('finds a provider by name in any city', async () => {
    await seedProviders(db);

    const { body } = await guestApi.get('/bills/providers').query({ q: 'igdas' });

    expect(body.items).toMatchObject([{ name: 'İGDAŞ', city: 'istanbul' }]);
  });

  it('translates the service area', async () => {
    expect(await findProvider('antalya', 'ASAT', 'ru')).toMatchObject({
      serviceArea: 'Вся провинция',
    });
  });
});

describe('bill reminders', () => {
  it('stores an edit', async () => {
    const member = await createMember();
    const { body } = await postReminder(member);

    await member.api.put(`/bills/reminders/${body.id}`).send({ ...REMINDER, dueDay: 28 });

    expect(await listReminders(member)).toEqual([{ ...REMINDER, id: body.id, dueDay: 28 }]);
  });

  it('deletes a reminder', async () => {
    const member = await createMember();
    const { body } = await postReminder(member);

    await member.api.delete(`/bills/reminders/${body.id}`).expect(204);

    expect(await listReminders(member)).toEqual([]);
  });

  it.each([0, 29])('refuses due day %i', async (dueDay) => {
    expect((await postReminder(await createMember(), { dueDay })).status).toBe(400);
  });

  it('hides a reminder from other members', async () => {
    const { body } = await postReminder(await createMember());
    const otherMember = await createMember();
    const path = `/bills/reminders/${body.id}`;

    expect(await listReminders(otherMember)).toEqual([]);
    expect((await otherMember.api.put(path).send(REMINDER)).status).toBe(404);
    expect((await otherMember.api.delete(path)).status).toBe(404);
  });

  it('stores 15 of 17 simultaneous reminders', async () => {
    const member = await createMember();

    await Promise.all(range(17).map(() => postReminder(member)));

    expect(await listReminders(member)).toHaveLength(15);
  });
});
