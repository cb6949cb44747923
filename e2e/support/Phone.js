import fs from 'node:fs/promises';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { PROJECT_DIRECTORY } from '../../dev/launcher/locations';
import { COMPACT_MAX_FONT_SCALE } from '../../src/theme/typography';
import { installLargeText } from './largeText';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MAX_SETTLE_ATTEMPTS = 8;

/** Drives the app and the simulated phone in one page. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  /** Opens the app signed out, on the Welcome screen. */
  async openApp() {
    await this.page.goto('/app.html');
  }

  /** Opens the app, signs `holder` in through the UI and waits for Home. */
  async openSignedIn(holder) {
    await this.openApp();
    await this.signIn(holder);
  }

  /** Goes from the Welcome screen to Home. */
  async signIn({ username, password, pin }) {
    await this.pressButton('Iniciar sesión');
    await this.getField('Usuario').fill(username);
    await this.getField('Contraseña').fill(password);
    await this.pressButton('Entrar');
    await (pin ? this.enterPin(pin) : this.pressButton('Ahora no'));
    await expect(this.getText('Saldo disponible').first()).toBeVisible();
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Unlike page.getByText, skips inactive tabs and covered screens, which stay in the DOM. */
  getText(text, options) {
    return this.page
      .getByText(text, options)
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  async pressButton(name) {
    await this.getButton(name).click();
  }

  async enterPin(pin) {
    for (const digit of pin) {
      await this.pressButton(digit);
    }
  }

  /** Kills and relaunches the app; storage, permissions and network mode persist. */
  async restartApp() {
    await this.page.reload();
  }

  /** @param {'online' | 'airplane' | 'unreachable'} mode */
  async setNetworkMode(mode) {
    await this.page.evaluate(
      value => window.device.setNetworkMode(value),
      mode,
    );
  }

  /** @param {'foreground' | 'background'} appState */
  async setAppState(appState) {
    await this.page.evaluate(
      value => window.device.setAppState(value),
      appState,
    );
  }

  /** @param {'granted' | 'denied' | 'blocked' | 'unavailable'} status */
  async setPermission(name, status) {
    await this.page.evaluate(
      values => window.device.permissions.setStatus(...values),
      [name, status],
    );
  }

  /** Waits for an active scanner and reports one frame with the code. */
  async showCodeToCamera(value, format = 'qr') {
    await this.page.waitForFunction(() => window.device.camera.isActive());
    await this.page.evaluate(code => window.device.camera.scanCode(code), {
      format,
      value,
    });
  }

  /** Changes the system language while the app keeps its state. */
  async setLocale(locale) {
    await this.page.evaluate(value => window.device.setLocale(value), locale);
  }

  /** Sets the system text size to 200%, now and after restarts. */
  async enableLargeText() {
    await this.page.addInitScript(installLargeText, COMPACT_MAX_FONT_SCALE);
    await this.page.evaluate(installLargeText, COMPACT_MAX_FONT_SCALE);
  }

  /** Decodes the QR code on screen from a screenshot, as a cashier's scanner does. */
  async readQrCode() {
    let qrCode;
    await expect
      .poll(
        async () => {
          const image = PNG.sync.read(
            await this.page.screenshot({ scale: 'css' }),
          );
          qrCode = jsQR(image.data, image.width, image.height, {
            inversionAttempts: 'dontInvert',
          });
          return qrCode;
        },
        { message: 'a readable QR code on screen' },
      )
      .not.toBeNull();
    return qrCode.data;
  }

  /** Fails on any WCAG A or AA violation that axe finds. */
  async expectAccessible() {
    const { violations } = await new AxeBuilder({ page: this.page })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode()
      .withTags(WCAG_TAGS)
      .analyze();
    expect(
      violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
      ),
    ).toEqual([]);
  }

  /** Saves screenshots/<name>.png. */
  async captureScreen(name) {
    const filePath = path.join(PROJECT_DIRECTORY, 'screenshots', `${name}.png`);
    await fs.mkdir(path.dirname(filePath), { recursive: true });
    await fs.writeFile(filePath, await this.takeSettledScreenshot());
  }

  /** Waits for two equal frames. The attempts are bounded because a spinner animates forever. */
  async takeSettledScreenshot() {
    const takeScreenshot = () =>
      this.page.screenshot({ animations: 'disabled' });
    let screenshot = await takeScreenshot();
    for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
      const previousScreenshot = screenshot;
      screenshot = await takeScreenshot();
      if (screenshot.equals(previousScreenshot)) {
        break;
      }
    }
    return screenshot;
  }
}
