/**
 * Runs in the page. Imitates the system's 200% text size with the app's cap:
 * size = max(original, min(2 x original, 44)). Icons and tab labels keep their size, as on a phone.
 */
export const installLargeText = () => {
  const MAX_FONT_SIZE = 44;
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`[data-large-text] {
    font-size: var(--large-font-size) !important;
    line-height: var(--large-line-height) !important;
  }`);
  document.adoptedStyleSheets.push(styleSheet);

  const showsText = element =>
    element.matches('input, textarea') ||
    [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE);

  const scaleElement = element => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const size = parseFloat(fontSize);
    const isFixed =
      fontFamily.includes('Feather') || element.closest('[role=tab]');
    const scale = isFixed ? 1 : Math.max(1, Math.min(2, MAX_FONT_SIZE / size));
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
