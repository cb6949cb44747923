import { expect, test } from './support';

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

// Runs in the page. Horizontal scrollers are exempt: their content is meant to overflow.
const listClippedTexts = () =>
  [
    ...document.querySelectorAll(
      '[dir="auto"]:not([aria-hidden="true"], [aria-hidden="true"] *)',
    ),
  ]
    .filter(element => {
      let scroller = element;
      while (scroller && getComputedStyle(scroller).overflowX !== 'auto') {
        scroller = scroller.parentElement;
      }
      const { left, right } = element.getBoundingClientRect();
      return !scroller && (left < -1 || right > window.innerWidth + 1);
    })
    .map(element => element.textContent);

/**
 * Declares a test for each display. `visitScreens(fixtures)` walks a flow and
 * calls `checkScreen(name)` at each state, which saves
 * screenshots/<display>/<name>.png and fails on clipped text or an axe violation.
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
        await phone.captureScreen(`${displayName}/${screenName}`);
        expect(await page.evaluate(listClippedTexts), screenName).toEqual([]);
        await phone.expectAccessible();
      };
      await visitScreens({ advanceClock, checkScreen, page, phone, simulator });
    });
  }
};
