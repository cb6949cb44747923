const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

module.exports = {
  LOOPBACK_HOST: '127.0.0.1',
  PROJECT_DIRECTORY,
  DATA_DIRECTORY: path.join(PROJECT_DIRECTORY, '.dev-data'),
  PYTHON_PATH: path.join(PROJECT_DIRECTORY, 'server/.venv/bin/python'),
};
