import { describe, expect, it } from 'vitest';
import { createClient } from '../support/api.js';
import { findFreePort } from '../support/ports.js';
import { runScript, startReleaseServer } from '../support/processes.js';
import { startSmtpServer } from '../support/smtpServer.js';

describe('release server', () => {
  it('logs neither the code, the token nor the contact of a sign-in', async () => {
    const smtpPort = await findFreePort();
    const receivedMails = await startSmtpServer(smtpPort);
    const server = await startReleaseServer({ SMTP_URL: `smtp://127.0.0.1:${smtpPort}` });
    const client = createClient(null, server.url);
    const email = 'anna@turkuaz.test';

    await client.post('/auth/request').send({ email }).expect(200);
    const [code] = receivedMails[0].text.match(/\d{6}/);
    const { body } = await client.post('/auth/verify').send({ email, code }).expect(200);
    await createClient(body.token, server.url).get('/me').expect(200);
    await server.stop();

    expect(server.getOutput()).toContain('/auth/verify');
    expect(server.getOutput()).not.toMatch(new RegExp(`\\b${code}\\b|${body.token}|${email}`));
  });

  it('offers only the e-mail sender', async () => {
    const server = await startReleaseServer();

    const response = await createClient(null, server.url).get('/config');

    expect(response.body.senders).toEqual(['email']);
  });

  it('exits with code 0 on SIGTERM', async () => {
    const server = await startReleaseServer();

    expect(await server.stop('SIGTERM')).toBe(0);
  });

  it('names the host and the setting when MySQL is unreachable', async () => {
    const host = `127.0.0.1:${await findFreePort()}`;

    const { stderr } = await runScript(['src/index.js'], {
      DATABASE_URL: `mysql://root:secret@${host}/turkuaz`,
    });

    expect(stderr).toBe(
      `Cannot connect to MySQL at ${host} (ECONNREFUSED). Start MySQL, or set DATABASE_URL in server/.env.\n`,
    );
  });
});
