const fs = require('node:fs');
const { startApi } = require('./apiServer');
const { DATA_DIRECTORY, LOOPBACK_HOST } = require('./locations');
const { startMetro } = require('./metro');
const { listMissingPrerequisites } = require('./prerequisites');
const { startPreview } = require('./previewServer');

const host = process.env.CAUCE_DEV_HOST ?? LOOPBACK_HOST;
const API_ADDRESS = { name: 'API', host, port: 8000 };
const METRO_ADDRESS = { name: 'Metro', host, port: 8081 };
const PREVIEW_ADDRESS = { name: 'preview', host: LOOPBACK_HOST, port: 5173 };
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

const printAddresses = previewUrl =>
  console.log(`
Cauce is running. Ctrl-C stops it.

  Simulator   ${previewUrl}/   (start here)
  App alone   ${previewUrl}/app.html
  API         http://${host}:${API_ADDRESS.port}
  Metro       http://${host}:${METRO_ADDRESS.port}
`);

const rejectOnExit = async (name, { exited }) => {
  const [exitCode, signal] = await exited;
  throw new Error(`${name} exited with ${signal ?? `code ${exitCode}`}.`);
};

const runServices = async () => {
  // Required here so that a missing package is reported by the prerequisite check.
  const { startSmtpSink } = require('./smtpSink');
  const stopRequested = Promise.race(
    STOP_SIGNALS.map(
      signal => new Promise(resolve => process.on(signal, resolve)),
    ),
  );
  const services = [];
  const trackService = service => {
    services.unshift(service);
    return service;
  };

  try {
    fs.mkdirSync(DATA_DIRECTORY, { recursive: true });
    const smtpSink = trackService(await startSmtpSink(DATA_DIRECTORY));
    const api = trackService(
      await startApi({
        ...API_ADDRESS,
        dataDirectory: DATA_DIRECTORY,
        smtpPort: smtpSink.port,
        onLogLine: line => console.log(`[api] ${line}`),
      }),
    );
    const metro = trackService(await startMetro(METRO_ADDRESS));
    const preview = trackService(
      await startPreview({ apiUrl: api.url, port: PREVIEW_ADDRESS.port }),
    );
    printAddresses(preview.url);
    await Promise.race([
      stopRequested,
      rejectOnExit('The API', api),
      rejectOnExit('Metro', metro),
    ]);
  } finally {
    for (const service of services) {
      await service.stop();
    }
  }
};

const startDevelopment = async () => {
  const problems = await listMissingPrerequisites([
    API_ADDRESS,
    METRO_ADDRESS,
    PREVIEW_ADDRESS,
  ]);
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  await runServices();
};

startDevelopment().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
