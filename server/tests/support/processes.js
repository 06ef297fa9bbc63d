import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { findFreePort } from './ports.js';

/** Starts the release entry point as a child process that is killed when the test ends. */
export async function startReleaseServer(settings = {}) {
  const port = settings.PORT ?? (await findFreePort());
  const child = spawn(process.execPath, ['src/index.js'], {
    env: { ...process.env, LOG_LEVEL: 'info', PORT: port, ...settings },
  });
  const exitPromise = once(child, 'close');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  /** Sends `signal` and returns the exit code. */
  async function stopServer(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exitPromise;
    return exitCode;
  }
  onTestFinished(() => stopServer('SIGKILL'));
  await vi.waitFor(() => expect(output).toContain('Server started'), { timeout: 40_000 });
  return { port, url: `http://127.0.0.1:${port}`, getOutput: () => output, stop: stopServer };
}

/** Runs a Node.js script to completion. */
export function runScript(args, settings = {}) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      args,
      { env: { ...process.env, ...settings } },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
