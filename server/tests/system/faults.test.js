import { range } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { createClient } from '../support/api.js';
import { fetchAllPages } from '../support/catalog.js';
import { createUser } from '../support/factories.js';
import { findFreePort } from '../support/ports.js';
import { runScript, startReleaseServer } from '../support/processes.js';
import { startMysql } from '../support/services.js';
import { startSmtpServer } from '../support/smtpServer.js';

/** Posts tips on four connections, calls `causeFault` midway, and returns the acknowledged ids. */
async function postTipsDuringFault(client, causeFault) {
  const acknowledgedIds = [];
  const writers = range(4).map(async () => {
    for (let count = 0; count < 200; count += 1) {
      const response = await client
        .post('/tips')
        .send({ text: 'Gün batımında gelin 🌅' })
        .expect(201);
      acknowledgedIds.push(response.body.id);
    }
  });
  const completion = Promise.allSettled(writers);
  await expect.poll(() => acknowledgedIds.length, { timeout: 20_000 }).toBeGreaterThan(30);
  await causeFault();
  await completion;
  return acknowledgedIds;
}

async function listTipIds(client) {
  const tips = await fetchAllPages(client, '/tips', { limit: 100 });
  return tips.map((tip) => tip.id);
}

async function startServerWithOwnMysql() {
  const mysql = await startMysql();
  const smtpPort = await findFreePort();
  const receivedMails = await startSmtpServer(smtpPort);
  const settings = { DATABASE_URL: mysql.url, SMTP_URL: `smtp://127.0.0.1:${smtpPort}` };
  await runScript(['node_modules/knex/bin/cli.js', 'migrate:latest'], settings);
  const { url } = await startReleaseServer(settings);

  const email = 'anna@turkuaz.test';
  await createClient(null, url).post('/auth/request').send({ email }).expect(200);
  const [code] = receivedMails[0].text.match(/\d{6}/);
  const { body } = await createClient(null, url).post('/auth/verify').send({ email, code });
  return { mysql, client: createClient(body.token, url) };
}

describe('faults', { timeout: 180_000 }, () => {
  it('keeps every acknowledged write when the server is killed', async () => {
    const server = await startReleaseServer();
    const client = createClient((await createUser()).token, server.url);

    const acknowledgedIds = await postTipsDuringFault(client, () => server.stop('SIGKILL'));
    await startReleaseServer({ PORT: server.port });

    expect(await listTipIds(client)).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  it('answers 503 within two seconds while MySQL is down', async () => {
    const { mysql, client } = await startServerWithOwnMysql();

    await mysql.kill();
    const responses = await Promise.all(range(50).map(() => client.get('/listings').timeout(2000)));

    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([503]));
  });

  it('recovers with every acknowledged write after MySQL is killed and restarted', async () => {
    const { mysql, client } = await startServerWithOwnMysql();

    const acknowledgedIds = await postTipsDuringFault(client, mysql.kill);
    await mysql.start();
    await expect
      .poll(async () => (await client.get('/health')).status, { timeout: 30_000 })
      .toBe(200);

    expect(await listTipIds(client)).toEqual(expect.arrayContaining(acknowledgedIds));
  });
});
