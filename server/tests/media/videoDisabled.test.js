import { describe, expect, it } from 'vitest';
import { createClient } from '../support/api.js';
import { createUser } from '../support/factories.js';
import { uploadFile } from '../support/media.js';
import { startReleaseServer } from '../support/processes.js';

describe('a server without ffmpeg', () => {
  it('starts with video upload turned off', async () => {
    const server = await startReleaseServer({ FFMPEG_PATH: 'missing-ffmpeg' });
    const api = createClient((await createUser()).token, server.url);

    const { body: serverConfig } = await api.get('/config');
    const { body: refusal } = await uploadFile({ api }, Buffer.from('video'), 'clip.mp4');

    expect(serverConfig.videoUpload.isEnabled).toBe(false);
    expect(refusal.error.code).toBe('videoUploadDisabled');
  });
});
