import fs from 'node:fs';
import path from 'node:path';
import { startApi } from '../../dev/launcher/apiServer';
import { LOOPBACK_HOST } from '../../dev/launcher/locations';
import { servePreviewBuild } from '../../dev/launcher/previewServer';
import { startSmtpSink } from '../../dev/launcher/smtpSink';

/** Starts an API with a new seeded database, an SMTP sink and the preview, on free ports. */
export const startBackend = async () => {
  const runDirectory = process.env.CAUCE_E2E_RUN_DIRECTORY;
  const dataDirectory = fs.mkdtempSync(path.join(runDirectory, 'data-'));
  const logLines = [];

  const smtpSink = await startSmtpSink(dataDirectory);
  const api = await startApi({
    dataDirectory,
    smtpPort: smtpSink.port,
    host: LOOPBACK_HOST,
    port: 0,
    onLogLine: line => logLines.push(line),
  }).catch(error => {
    throw new Error([error.message, ...logLines].join('\n'));
  });
  const preview = await servePreviewBuild({
    outputDirectory: path.join(runDirectory, 'preview'),
    apiUrl: api.url,
    port: 0,
  });

  return {
    apiUrl: api.url,
    previewUrl: preview.url,
    dataDirectory,
    logLines,
    stop: async () => {
      await preview.stop();
      await api.stop();
      await smtpSink.stop();
    },
  };
};
