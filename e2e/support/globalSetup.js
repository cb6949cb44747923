import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { buildPreview } from '../../dev/launcher/previewServer';

/** Builds the preview into a directory of this run, so that runs can overlap. */
export default async function setUpRun() {
  const runDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'cauce-e2e-'));
  process.once('exit', () => fs.rmSync(runDirectory, { recursive: true }));
  process.env.CAUCE_E2E_RUN_DIRECTORY = runDirectory;
  await buildPreview(path.join(runDirectory, 'preview'));
}
