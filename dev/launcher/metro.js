const { setTimeout: delay } = require('node:timers/promises');
const { startProcess } = require('./childProcess');
const { LOOPBACK_HOST } = require('./locations');

const STATUS_POLL_INTERVAL_MS = 250;

/** Resolves once Metro answers or has exited, so that its banner precedes later output. */
const startMetro = async ({ host, port }) => {
  const metro = startProcess(
    'node_modules/.bin/react-native',
    ['start', `--host=${host}`, `--port=${port}`, '--no-interactive'],
    { stdio: ['ignore', 'inherit', 'inherit'] },
  );
  const isRunning = () =>
    metro.child.exitCode === null && metro.child.signalCode === null;
  const isAnswering = () =>
    fetch(`http://${LOOPBACK_HOST}:${port}/status`).then(
      () => true,
      () => false,
    );

  while (isRunning() && !(await isAnswering())) {
    await delay(STATUS_POLL_INTERVAL_MS);
  }
  return metro;
};

module.exports = { startMetro };
