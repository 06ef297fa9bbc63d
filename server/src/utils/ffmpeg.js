import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { once } from 'lodash-es';
import { config } from '../config.js';

const PROCESS_TIMEOUT_MS = 4 * 60 * 1000;
const VIDEO_EDGE_PIXELS = 1280;

// ffmpeg detects a format by its content, and a playlist would make it open other files or URLs.
const INPUT_RESTRICTIONS = [
  ['-protocol_whitelist', 'file'],
  ['-format_whitelist', 'mov,mp4,webm'],
];

// H.264 with 4:2:0 sampling needs even dimensions.
const SCALE_FILTER = `scale=w='min(${VIDEO_EDGE_PIXELS},iw)':h='min(${VIDEO_EDGE_PIXELS},ih)':force_original_aspect_ratio=decrease:force_divisible_by=2`;

// H.264 and AAC play on iOS and Android. At these rates, 60 s take at most 32 MB.
const OUTPUT_OPTIONS = [
  ['-map', '0:V:0', '-map', '0:a:0?'],
  ['-map_metadata', '-1', '-map_chapters', '-1'],
  ['-vf', SCALE_FILTER, '-fpsmax', '30', '-pix_fmt', 'yuv420p'],
  ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '24', '-maxrate', '4M', '-bufsize', '8M'],
  ['-c:a', 'aac', '-b:a', '128k', '-ac', '2'],
  ['-movflags', '+faststart'],
];

async function runProgram(programPath, options) {
  const { stdout } = await promisify(execFile)(programPath, ['-v', 'error', ...options.flat(2)], {
    timeout: PROCESS_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  return stdout;
}

/** Resolves to whether ffmpeg and ffprobe run. It is checked once per process. */
export const isFfmpegAvailable = once(async () => {
  const results = await Promise.allSettled(
    [config.ffmpegPath, config.ffprobePath].map((programPath) =>
      runProgram(programPath, ['-version']),
    ),
  );
  return results.every((result) => result.status === 'fulfilled');
});

/** `durationSeconds` is NaN if the container does not state it, as in a streamed WebM file. */
export async function probeVideo(inputPath) {
  const output = await runProgram(config.ffprobePath, [
    INPUT_RESTRICTIONS,
    ['-select_streams', 'V:0', '-show_entries', 'stream=width,height:format=duration,size'],
    ['-of', 'json', inputPath],
  ]);
  const { streams, format } = JSON.parse(output);
  return {
    width: streams[0]?.width,
    height: streams[0]?.height,
    durationSeconds: Number(format.duration),
    byteCount: Number(format.size),
  };
}

/** Writes the first `maxSeconds` of a video as an upright MP4 file without metadata. */
export function transcodeVideo({ inputPath, outputPath, maxSeconds }) {
  return runProgram(config.ffmpegPath, [
    INPUT_RESTRICTIONS,
    ['-i', inputPath, '-t', String(maxSeconds)],
    OUTPUT_OPTIONS,
    outputPath,
  ]);
}

export function extractPoster({ inputPath, outputPath }) {
  return runProgram(config.ffmpegPath, [
    INPUT_RESTRICTIONS,
    ['-i', inputPath, '-frames:v', '1', '-q:v', '3', outputPath],
  ]);
}
