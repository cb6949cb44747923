const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');
const { engines } = require('../../package.json');
const {
  LOOPBACK_HOST,
  PROJECT_DIRECTORY,
  PYTHON_PATH,
} = require('./locations');

const SERVER_INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt -e server';

const runsPython = (pythonPath, source) =>
  spawnSync(pythonPath, ['-c', source]).status === 0;

const checkNode = () => {
  const minimum = engines.node.replace('>=', '');
  const { node } = process.versions;
  return node.localeCompare(minimum, 'en', { numeric: true }) < 0
    ? `Node ${minimum} or later is required; this is Node ${node}.`
    : null;
};

const checkAppPackages = () =>
  fs.existsSync(path.join(PROJECT_DIRECTORY, 'node_modules/vite'))
    ? null
    : "The app's packages are not installed. Run: npm ci";

const checkServerPackages = () => {
  if (runsPython(PYTHON_PATH, 'import cauce')) {
    return null;
  }
  return runsPython('python3', 'import sys; assert sys.version_info >= (3, 11)')
    ? `The server's packages are not installed. Run: ${SERVER_INSTALL_COMMAND}`
    : `Python 3.11 or later is required. Install it, then run: ${SERVER_INSTALL_COMMAND}`;
};

// The preview and the simulator need the API on the loopback address too.
const checkHost = host =>
  [LOOPBACK_HOST, '0.0.0.0'].includes(host)
    ? null
    : `CAUCE_DEV_HOST must be ${LOOPBACK_HOST} or 0.0.0.0, not "${host}".`;

const checkPort = ({ name, host, port }) =>
  new Promise(resolve => {
    const server = net.createServer();
    server.once('error', ({ code }) =>
      resolve(
        code === 'EADDRINUSE'
          ? `Port ${port} (${name}) is in use. Stop the program that listens on it.`
          : `Cannot listen on ${host}:${port} (${name}): ${code}.`,
      ),
    );
    server.listen(port, host, () => server.close(() => resolve(null)));
  });

/** Returns one line for each missing prerequisite or unusable address. */
const listMissingPrerequisites = async addresses =>
  [
    ...new Set([
      checkNode(),
      checkAppPackages(),
      checkServerPackages(),
      ...(await Promise.all(
        addresses.map(address => checkHost(address.host) ?? checkPort(address)),
      )),
    ]),
  ].filter(Boolean);

module.exports = { listMissingPrerequisites };
