/**
 * Runs in the page. Imitates the system's 200% text size with the app's cap:
 * size = max(original, min(2 x original, 44)). As on a phone, icons, avatars and tab
 * labels keep their size, and CompactText grows to `compactMaxScale`.
 */
export const installLargeText = compactMaxScale => {
  const MAX_FONT_SIZE = 44;
  window.systemFontScale = 2;

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`[data-large-text] {
    font-size: var(--large-font-size) !important;
    line-height: var(--large-line-height) !important;
  }`);
  document.adoptedStyleSheets.push(styleSheet);

  const showsText = element =>
    element.matches('input, textarea') ||
    [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE);

  const getMaxScale = (element, fontFamily) => {
    if (
      fontFamily.includes('Feather') ||
      element.closest('[role=tab], [data-testid=avatar]')
    ) {
      return 1;
    }
    return element.matches('[data-testid=compact-text]')
      ? compactMaxScale
      : window.systemFontScale;
  };

  const scaleElement = element => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const size = parseFloat(fontSize);
    const scale = Math.max(
      1,
      Math.min(getMaxScale(element, fontFamily), MAX_FONT_SIZE / size),
    );
    element.style.setProperty('--large-font-size', `${size * scale}px`);
    element.style.setProperty(
      '--large-line-height',
      lineHeight === 'normal'
        ? 'normal'
        : `${parseFloat(lineHeight) * scale}px`,
    );
    element.dataset.largeText = '';
  };

  const scaleDocument = () => {
    // While disabled, the computed sizes are the original ones.
    styleSheet.disabled = true;
    [...document.querySelectorAll('body *')]
      .filter(showsText)
      .forEach(scaleElement);
    styleSheet.disabled = false;
  };

  new MutationObserver(scaleDocument).observe(document, {
    attributeFilter: ['class'],
    childList: true,
    subtree: true,
  });
  scaleDocument();
};
