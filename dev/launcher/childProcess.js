const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { PROJECT_DIRECTORY } = require('./locations');

/** Starts a process in the project's root. `exited` resolves when it has ended. */
const startProcess = (command, commandArguments, options) => {
  const child = spawn(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    ...options,
  });
  const exited = once(child, 'close');

  const stop = async () => {
    child.kill();
    await exited;
  };

  return { child, exited, stop };
};

module.exports = { startProcess };
