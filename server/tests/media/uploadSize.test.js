import { once } from 'node:events';
import http from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { guestApi } from '../support/api.js';
import { createUser } from '../support/factories.js';

/** Sends the start of an upload whose Content-Length is `megabytes`, and never the rest. */
async function startUpload({ megabytes, mimeType }) {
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
  request.write(`Content-Type: ${mimeType}\r\n\r\nfirst bytes`);
  const [response] = await once(request, 'response', { signal: AbortSignal.timeout(10_000) });
  return response;
}

describe('upload size', () => {
  it.each([
    { mimeType: 'video/mp4', megabytes: 301 },
    { mimeType: 'image/jpeg', megabytes: 26 },
  ])('refuses $megabytes MB of $mimeType before the file has arrived', async (upload) => {
    expect((await startUpload(upload)).statusCode).toBe(413);
  });
});
