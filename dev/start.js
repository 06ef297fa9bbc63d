// Starts the API and, once it is ready, Expo. When either exits, so does the other.
const { fork } = require('node:child_process');
const path = require('node:path');

const children = [];

function startProcess(modulePath, args, options) {
  const child = fork(modulePath, args, options);
  children.push(child);
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode;
    stopProcesses();
  });
  return child;
}

function stopProcesses() {
  children.forEach((child) => child.kill());
}

process.on('SIGINT', stopProcesses);
process.on('SIGTERM', stopProcesses);

const api = startProcess('dev/index.js', [], { cwd: path.join(__dirname, '../server') });
api.once('message', ({ port }) => {
  startProcess(require.resolve('expo/bin/cli'), ['start', ...process.argv.slice(2), __dirname], {
    env: { ...process.env, EXPO_PUBLIC_API_PORT: port },
  });
});
