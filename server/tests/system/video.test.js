import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { config } from '../../src/config.js';
import { storeVideo } from '../../src/services/videoService.js';
import { getMediaFileNames, getMediaPath } from '../../src/utils/mediaFiles.js';
import { createClient, guestApi } from '../support/api.js';
import { buildImage, createPhoto } from '../support/factories.js';
import { downloadFile, listStoredFiles, uploadFile } from '../support/media.js';
import { createMember } from '../support/members.js';
import { startReleaseServer } from '../support/processes.js';

const MAX_OUTPUT_BYTES = 50 * 1024 * 1024;
const LOCATION_OPTIONS = ['-metadata', 'location=+41.0082+028.9784/'];

const runProgram = promisify(execFile);
const fixtureDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'turkuaz-fixtures-'));
afterAll(() => fs.rm(fixtureDirectory, { recursive: true }));

async function runFfmpeg(args, fileName) {
  const filePath = path.join(fixtureDirectory, fileName);
  await runProgram(config.ffmpegPath, ['-v', 'error', '-y', ...args.flat(), filePath]);
  return filePath;
}

function generateVideo({
  seconds = 1,
  size = '160x120',
  fileName = 'clip.mp4',
  options = [],
} = {}) {
  return runFfmpeg(
    [
      ['-f', 'lavfi', '-i', `testsrc=size=${size}:rate=10`],
      ['-f', 'lavfi', '-i', 'sine'],
      ['-t', String(seconds)],
      options,
    ],
    fileName,
  );
}

/** The bit rate cap keeps real output below the limit, so this wrapper pads it to `byteCount`. */
async function writePaddingFfmpeg(byteCount) {
  const scriptPath = path.join(fixtureDirectory, 'padding-ffmpeg');
  const lines = [
    '#!/bin/sh',
    `"${config.ffmpegPath}" "$@" || exit`,
    'for outputPath; do :; done',
    `case "$outputPath" in *.mp4) truncate -s ${byteCount} "$outputPath" ;; esac`,
  ];
  await fs.writeFile(scriptPath, lines.join('\n'), { mode: 0o755 });
  return scriptPath;
}

async function uploadVideo(filePath, member) {
  return uploadFile(
    member ?? (await createMember()),
    await fs.readFile(filePath),
    path.basename(filePath),
  );
}

async function probeFile(filePath) {
  const { stdout } = await runProgram(config.ffprobePath, [
    '-show_format',
    '-show_streams',
    '-of',
    'json',
    filePath,
  ]);
  return JSON.parse(stdout);
}

function probeMedia(media) {
  return probeFile(getMediaPath(getMediaFileNames(media.id).video));
}

describe('video upload', () => {
  it('is announced by the server', async () => {
    expect((await guestApi.get('/config')).body.videoUpload.isEnabled).toBe(true);
  });

  it('stores a video of 60 s without its location tag', async () => {
    const filePath = await generateVideo({ seconds: 60, options: LOCATION_OPTIONS });
    expect((await probeFile(filePath)).format.tags.location).toContain('41.0082');

    const { body: media } = await uploadVideo(filePath);

    const storedVideo = await probeMedia(media);
    expect(Number(storedVideo.format.duration)).toBeCloseTo(60, 0);
    expect(JSON.stringify(storedVideo)).not.toContain('41.0082');
  });

  it.each([
    { title: 'an MP4 file', options: LOCATION_OPTIONS },
    {
      title: 'a WebM file that states no duration',
      fileName: 'live.webm',
      options: ['-c:v', 'libvpx', '-live', '1'],
    },
  ])('refuses 75 s in $title', async (fixture) => {
    const response = await uploadVideo(await generateVideo({ ...fixture, seconds: 75 }));

    expect(response.body.error.code).toBe('videoTooLong');
    expect(listStoredFiles()).toEqual([]);
  });

  it.each(['clip.mov', 'clip.webm'])(
    'converts %s with odd dimensions to H.264 and AAC',
    async (fileName) => {
      const { body: media } = await uploadVideo(await generateVideo({ fileName, size: '161x121' }));

      expect((await probeMedia(media)).streams).toMatchObject([
        { codec_name: 'h264', pix_fmt: 'yuv420p' },
        { codec_name: 'aac' },
      ]);
    },
  );

  it('stores a rotated, silent 1080p video and its poster upright at 720p', async () => {
    const landscapePath = await generateVideo({
      size: '1920x1080',
      options: ['-an', '-preset', 'ultrafast'],
    });
    const content = await fs.readFile(landscapePath);
    // The track header's matrix starts 44 bytes after its name. These values rotate by 90 degrees.
    const matrixOffset = content.lastIndexOf('tkhd') + 44;
    [0, 0x10000, 0, -0x10000, 0].forEach((value, index) =>
      content.writeInt32BE(value, matrixOffset + 4 * index),
    );

    const { body: media } = await uploadFile(await createMember(), content, 'portrait.mp4');

    const poster = await sharp((await downloadFile(media.thumbUrl)).body).metadata();
    expect([media, poster]).toMatchObject([
      { width: 720, height: 1280 },
      { width: 720, height: 1280 },
    ]);
  });

  it.each([
    ['text', async () => Buffer.from('not a video')],
    ['a photo', () => buildImage().toBuffer()],
    ['audio only', async () => fs.readFile(await generateVideo({ options: ['-vn'] }))],
    ['an AVI file', async () => fs.readFile(await generateVideo({ fileName: 'clip.avi' }))],
    [
      'a playlist of a local video',
      async () =>
        Buffer.from(
          `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${await generateVideo({ fileName: 'segment.ts' })}\n#EXT-X-ENDLIST\n`,
        ),
    ],
  ])('refuses %s named .mp4', async (_title, createContent) => {
    const response = await uploadFile(await createMember(), await createContent(), 'clip.mp4');

    expect(response.body.error.code).toBe('unreadableVideo');
  });

  it('compresses 60 s of noise from above 50 MB to below it', async () => {
    const filePath = await generateVideo({
      seconds: 60,
      size: '480x360',
      options: ['-vf', 'noise=alls=100:allf=t', '-preset', 'ultrafast', '-qp', '10'],
    });
    expect((await fs.stat(filePath)).size).toBeGreaterThan(MAX_OUTPUT_BYTES);

    const { body: media } = await uploadVideo(filePath);

    expect(Number((await probeMedia(media)).format.size)).toBeLessThan(MAX_OUTPUT_BYTES);
  }, 180_000);

  it('refuses a video that is above 50 MB after compression', async () => {
    const server = await startReleaseServer({
      FFMPEG_PATH: await writePaddingFfmpeg(MAX_OUTPUT_BYTES + 1),
    });
    const api = createClient((await createMember()).token, server.url);

    const response = await uploadVideo(await generateVideo(), { api });

    expect(response.body.error.message).toBe('The file is larger than 50 MB.');
    expect(listStoredFiles()).toEqual([]);
  });

  it('refuses an upload while two conversions run and eight wait', async () => {
    const upload = { userId: (await createMember()).id, input: await generateVideo() };

    const results = await Promise.allSettled(Array.from({ length: 11 }, () => storeVideo(upload)));

    const refusals = results.filter(({ status }) => status === 'rejected');
    expect(refusals).toMatchObject([{ reason: { status: 503, code: 'videoQueueFull' } }]);
  });

  it('allows a video in a post only on its own', async () => {
    const member = await createMember();
    const { body: video } = await uploadVideo(await generateVideo(), member);
    const photo = await createPhoto(member);

    const mixedResponse = await member.api.post('/posts').send({ mediaIds: [video.id, photo.id] });
    const videoResponse = await member.api.post('/posts').send({ mediaIds: [video.id] });

    expect(mixedResponse.body.error.code).toBe('mixedPostMedia');
    expect(videoResponse.body.media).toEqual([video]);
  });
});
