import { once } from 'node:events';
import http from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { guestApi } from '../support/api.js';
import { createUser } from '../support/factories.js';

/** Sends the start of an upload whose Content-Length is `megabytes`, and never the rest. */
async function startUpload(megabytes) {
  const request = http.request(guestApi.post('/media').url, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${(await createUser()).token}`,
      'Content-Type': 'multipart/form-data; boundary=part',
      'Content-Length': megabytes * 1024 * 1024,
    },
  });
  onTestFinished(() => request.destroy());
  request.write('--part\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n');
  request.write('Content-Type: video/mp4\r\n\r\nfirst bytes');
  const [response] = await once(request, 'response', { signal: AbortSignal.timeout(10_000) });
  return response;
}

describe('upload size', () => {
  it('refuses 301 MB before the file has arrived', async () => {
    expect((await startUpload(301)).statusCode).toBe(413);
  });
});
