import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import mysql from 'mysql2/promise';
import { onTestFinished } from 'vitest';
import { createTemporaryDirectory } from './imports.js';
import { findFreePort, waitForPort } from './ports.js';

/** Starts a program that listens on `port`. It can be killed and started again until the test ends. */
async function startService(command, args, port) {
  let child;
  let exitPromise;

  async function startProcess() {
    child = spawn(command, args, { stdio: 'ignore' });
    exitPromise = once(child, 'exit');
    await waitForPort(port);
  }

  async function killProcess() {
    child.kill('SIGKILL');
    await exitPromise;
  }

  onTestFinished(killProcess);
  await startProcess();
  return { start: startProcess, kill: killProcess };
}

export async function startRedis() {
  const port = await findFreePort();
  const service = await startService(
    'redis-server',
    ['--bind', '127.0.0.1', '--port', port, '--save', ''],
    port,
  );
  return { ...service, url: `redis://127.0.0.1:${port}` };
}

/** Starts a MySQL server with an empty database. MYSQLD_PATH names the program. */
export async function startMysql() {
  const command = process.env.MYSQLD_PATH ?? 'mysqld';
  const port = await findFreePort();
  const directory = createTemporaryDirectory();
  const args = ['--no-defaults', `--user=${os.userInfo().username}`, `--datadir=${directory}/data`];
  execFileSync(command, [...args, '--initialize-insecure'], { stdio: 'ignore' });
  const service = await startService(
    command,
    [
      ...args,
      '--bind-address=127.0.0.1',
      `--port=${port}`,
      '--mysqlx=OFF',
      `--socket=${directory}/mysql.sock`,
    ],
    port,
  );

  const serverUrl = `mysql://root@127.0.0.1:${port}`;
  const connection = await mysql.createConnection(serverUrl);
  await connection.query('CREATE DATABASE turkuaz');
  await connection.end();
  return { ...service, url: `${serverUrl}/turkuaz` };
}
