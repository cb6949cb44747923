const readline = require('node:readline');
const { startProcess } = require('./childProcess');
const { LOOPBACK_HOST, PYTHON_PATH } = require('./locations');

const LISTENING_PATTERN = /^Listening on port (\d+)$/;
const SIMULATOR_POLL_PATTERN = /"path": "\/simulator\/.*"status": 200/;

/**
 * Migrates, seeds and serves the API with the simulator's routes, and resolves
 * once it accepts connections. Port 0 selects a free port.
 */
const startApi = async ({ dataDirectory, smtpPort, host, port, onLogLine }) => {
  const api = startProcess(PYTHON_PATH, [
    '-u',
    '-m',
    'dev.server',
    `--data-directory=${dataDirectory}`,
    `--smtp-port=${smtpPort}`,
    `--host=${host}`,
    `--port=${port}`,
  ]);

  const listeningPort = await new Promise((resolve, reject) => {
    const handleLine = line => {
      const match = LISTENING_PATTERN.exec(line);
      if (match) {
        resolve(match[1]);
      } else if (!SIMULATOR_POLL_PATTERN.test(line)) {
        onLogLine(line);
      }
    };
    for (const input of [api.child.stdout, api.child.stderr]) {
      readline.createInterface({ input }).on('line', handleLine);
    }
    api.exited.then(
      ([exitCode]) =>
        reject(new Error(`The API exited with code ${exitCode} at start-up.`)),
      reject,
    );
  });

  return { ...api, url: `http://${LOOPBACK_HOST}:${listeningPort}` };
};

module.exports = { startApi };
