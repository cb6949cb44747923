import fs from 'node:fs';
import path from 'node:path';
import {
  buyGiftCard,
  createShop,
  pressRow,
  revealCard,
  revealGiftCode,
} from './cardFlows';
import { openTab } from './flows';
import { expect, test } from './support';

const readDatabaseFiles = directory =>
  fs
    .readdirSync(directory)
    .filter(fileName => fileName.startsWith('cauce.db'))
    .map(fileName => fs.readFileSync(path.join(directory, fileName), 'latin1'))
    .join('\n');

test("leaves no card number or gift code in the database, the logs or the phone's storage", async ({
  backend,
  page,
  phone,
  simulator,
}) => {
  const holder = await simulator.createHolder({ balanceCents: 300_000 });
  await phone.openSignedIn(holder);
  await openTab(phone, 'Tarjeta');
  const card = await revealCard(phone, holder);
  await (await createShop(simulator)).authorize(card);
  await openTab(phone, 'Inicio');
  await buyGiftCard(phone, holder);
  await pressRow(page, 'Ver mi código');
  const code = await revealGiftCode(phone, holder);

  // Each text comes with a marker, which shows that the right data was read.
  const sources = [
    [readDatabaseFiles(backend.dataDirectory), holder.username],
    [backend.logLines.join('\n'), '/card/reveal'],
    [await page.evaluate(() => JSON.stringify(localStorage)), 'Pixelandia'],
  ];

  for (const [text, marker] of sources) {
    expect(
      [marker, card.pan, code, code.replaceAll('-', '')].filter(value =>
        text.includes(value),
      ),
    ).toEqual([marker]);
  }
});
