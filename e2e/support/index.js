import fs from 'node:fs';
import { test as baseTest, expect } from '@playwright/test';
import { startBackend } from './backend';
import { Phone } from './Phone';
import { createSimulator } from './simulator';

export { expect, Phone };
export { LARGE_CHAIN, SMALL_CHAIN } from './simulator';

export const test = baseTest.extend({
  // The tests of a worker share one database and one clock, so each creates its own people.
  backend: [
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ backend }, provide) => provide(backend.previewUrl),

  simulator: ({ backend }, provide) => provide(createSimulator(backend.apiUrl)),

  context: async ({ context, backend, simulator }, provide, testInfo) => {
    const pageErrors = [];
    context.on('weberror', webError => pageErrors.push(webError.error().stack));
    await context.clock.install({ time: (await simulator.getClock()).now });
    const firstLogIndex = backend.logLines.length;

    await provide(context);

    if (testInfo.status !== testInfo.expectedStatus) {
      fs.writeFileSync(
        testInfo.outputPath('api.log'),
        backend.logLines.slice(firstLogIndex).join('\n'),
      );
    }
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  phone: ({ page }, provide) => provide(new Phone(page)),

  /** Advances the server's clock and then the page's, whose due timers fire once. */
  advanceClock: ({ context, simulator }, provide) =>
    provide(async seconds => {
      await simulator.advanceClock(seconds);
      await context.clock.fastForward(seconds * 1000);
    }),
});
