/**
 * Runs in the page. Lists the texts that leave the screen, break inside a word
 * or overlap another text.
 */
export const listTextDefects = () => {
  const TOLERANCE_PX = 1;

  const findScroller = (element, overflowProperty) =>
    !element || getComputedStyle(element)[overflowProperty] === 'auto'
      ? element
      : findScroller(element.parentElement, overflowProperty);

  const listLineBoxes = (node, startOffset = 0, endOffset = node.length) => {
    const range = document.createRange();
    range.setStart(node, startOffset);
    range.setEnd(node, endOffset);
    return [...range.getClientRects()].filter(box => box.width > 0);
  };

  const texts = [...document.querySelectorAll('[dir="auto"], [dir="auto"] *')]
    .filter(
      element =>
        !element.closest('[aria-hidden="true"]') &&
        element.checkVisibility({ opacityProperty: true }),
    )
    .flatMap(element => [...element.childNodes])
    .filter(node => node.nodeType === Node.TEXT_NODE && node.data.trim())
    .map(node => ({
      node,
      boxes: listLineBoxes(node),
      // Texts of different layers may cover each other.
      layer:
        findScroller(node.parentElement, 'overflowY') ??
        node.parentElement.closest('[aria-modal]'),
    }));

  // The content of a horizontal scroller is meant to overflow.
  const isClipped = ({ node, boxes }) =>
    !findScroller(node.parentElement, 'overflowX') &&
    boxes.some(
      ({ left, right }) =>
        left < -TOLERANCE_PX || right > window.innerWidth + TOLERANCE_PX,
    );

  // An e-mail address can be longer than any line.
  const hasBrokenWord = ({ node }) =>
    [...node.data.matchAll(/[^\s/–-]+/g)].some(
      ({ 0: word, index }) =>
        !word.includes('@') &&
        listLineBoxes(node, index, index + word.length).length > 1,
    );

  // The boxes of consecutive lines overlap slightly, so only a box's vertical centre counts.
  const coversCentre = (box, otherBox) => {
    const centreY = otherBox.top + otherBox.height / 2;
    return (
      box.top < centreY &&
      centreY < box.bottom &&
      Math.min(box.right, otherBox.right) - Math.max(box.left, otherBox.left) >
        TOLERANCE_PX
    );
  };

  const isOverlapping = text =>
    texts.some(
      other =>
        other !== text &&
        other.layer === text.layer &&
        text.boxes.some(box =>
          other.boxes.some(otherBox => coversCentre(box, otherBox)),
        ),
    );

  return Object.entries({
    clipped: isClipped,
    'broken word': hasBrokenWord,
    overlapping: isOverlapping,
  }).flatMap(([defect, hasDefect]) =>
    texts.filter(hasDefect).map(({ node }) => `${defect}: ${node.data}`),
  );
};
