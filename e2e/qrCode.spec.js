import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { issueStoreToken } from './flows';
import { expect, test } from './support';

const QUIET_ZONE_MODULE_COUNT = 4;

let image;
let qrCode;

test.beforeEach(async ({ page, phone, simulator }) => {
  const holder = await simulator.createHolder({ balanceCents: 300_000 });
  await phone.openSignedIn(holder);
  await issueStoreToken(phone, holder, '500');
  await phone.readQrCode();
  image = PNG.sync.read(
    await page.getByRole('img', { name: /QR/ }).screenshot({ scale: 'css' }),
  );
  qrCode = jsQR(image.data, image.width, image.height);
});

const getPixelColor = ({ x, y }) => {
  const offset = (Math.round(y) * image.width + Math.round(x)) * 4;
  return image.data.toString('hex', offset, offset + 3);
};

test('draws black modules on white', () => {
  const { topLeftCorner, topLeftFinderPattern } = qrCode.location;
  const margin = { x: topLeftCorner.x / 2, y: topLeftCorner.y / 2 };

  expect(getPixelColor(topLeftFinderPattern)).toBe('000000');
  expect(getPixelColor(margin)).toBe('ffffff');
});

test('leaves a quiet zone of four modules on every side', () => {
  const { topLeftCorner, bottomRightCorner } = qrCode.location;
  const moduleCount = 17 + 4 * qrCode.version;
  const moduleSize = (bottomRightCorner.x - topLeftCorner.x) / moduleCount;

  const narrowestMargin = Math.min(
    topLeftCorner.x,
    topLeftCorner.y,
    image.width - bottomRightCorner.x,
    image.height - bottomRightCorner.y,
  );

  expect(Math.round(narrowestMargin / moduleSize)).toBeGreaterThanOrEqual(
    QUIET_ZONE_MODULE_COUNT,
  );
});
