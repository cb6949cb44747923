import { expect, test } from './support';
import { listTextDefects } from './support/textDefects';

const DISPLAYS = [
  {
    name: 'regular',
    viewport: { width: 390, height: 844 },
    hasLargeText: false,
  },
  {
    name: 'large-text',
    viewport: { width: 320, height: 568 },
    hasLargeText: true,
  },
];

// Spanish is last, because the flows continue with Spanish labels.
const LANGUAGES = [
  { locale: 'en-US', directorySuffix: '-en' },
  { locale: 'es-MX', directorySuffix: '' },
];

/**
 * Declares a test for each display. `visitScreens(fixtures)` walks a flow and
 * calls `checkScreen(name)` at each state, which fails on a text defect in
 * either language or on an axe violation. Under screenshots.config.js it also
 * saves screenshots/<display>[-en]/<name>.png.
 */
export const testScreens = (title, visitScreens) => {
  for (const { name: displayName, viewport, hasLargeText } of DISPLAYS) {
    test(`${title} are accessible (${displayName})`, async ({
      advanceClock,
      page,
      phone,
      simulator,
    }) => {
      test.slow();
      await page.setViewportSize(viewport);
      if (hasLargeText) {
        await phone.enableLargeText();
      }
      const checkScreen = async screenName => {
        // The accessibility tree and the colours are the same on both displays.
        if (!hasLargeText) {
          await phone.expectAccessible();
        }
        for (const { locale, directorySuffix } of LANGUAGES) {
          await phone.setLocale(locale);
          if (test.info().config.metadata.savesCaptures) {
            await phone.captureScreen(
              `${displayName}${directorySuffix}/${screenName}`,
            );
          }
          expect
            .soft(
              await page.evaluate(listTextDefects),
              `${screenName} (${locale})`,
            )
            .toEqual([]);
        }
      };
      await visitScreens({ advanceClock, checkScreen, page, phone, simulator });
    });
  }
};
