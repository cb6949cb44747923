/** The artwork of a brand's tile, as SVG paths on a canvas of 160 x 100. */

const drawCircle = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
const drawRectangle = (x, y, width, height) =>
  `M${x} ${y}h${width}v${height}h${-width}Z`;
const drawAll = (items, drawItem) => items.map(drawItem).join('');

const PIXEL_ROWS = [
  '.##.##.',
  '#######',
  '#######',
  '.#####.',
  '..###..',
  '...#...',
];
const PIXEL_HEART = drawAll(PIXEL_ROWS, (row, rowIndex) =>
  drawAll([...row], (cell, columnIndex) =>
    cell === '#'
      ? drawRectangle(93 + 8 * columnIndex, 10 + 8 * rowIndex, 7, 7)
      : '',
  ),
);
const GAMEPAD = `M85 14h46a16 16 0 0 1 15 13l4 20a9 9 0 0 1-16 7l-6-8H88l-6 8a9 9 0 0 1-16-7l4-20a16 16 0 0 1 15-13ZM86 22v5h-5v6h5v5h6v-5h5v-6h-5v-5Z${drawCircle(123, 34, 3.5)}${drawCircle(132, 26, 3.5)}`;
const CAR = `M76 48v-9q0-6 8-8l10-14q2-3 6-3h24q4 0 6 3l10 14q12 1 12 9v8h-8a10 10 0 0 0-20 0h-20a10 10 0 0 0-20 0ZM93 31h17V20h-9ZM115 31h17l-8-11h-9Z${drawCircle(94, 48, 7)}${drawCircle(134, 48, 7)}`;
const MAP_PIN = `M130 56c-12-14-17-21-17-29a17 17 0 0 1 34 0c0 8-5 15-17 29Z${drawCircle(130, 27, 7)}${drawAll([52, 47, 38, 32, 34], (y, index) => drawCircle(116 - 10 * index, y + 2, 2.5))}`;
const EQUALIZER = drawAll(
  [10, 22, 38, 26, 46, 32, 18, 28, 12],
  (height, index) => drawRectangle(80 + 8 * index, 33 - height / 2, 5, height),
);
const PLAY_BUTTON = `${drawCircle(126, 33, 24)}${drawCircle(126, 33, 21)}${drawCircle(126, 33, 17)}M121 24v18l15-9Z`;
const BOWL = `M94 32h56a28 24 0 0 1-17 22v3h-22v-3a28 24 0 0 1-17-22Z${drawAll([108, 120, 132], x => `M${x} 27q-4-5 0-9t0-9h4q4 5 0 9t0 9Z`)}`;
const CUP = `M100 20h36v4h5a10 10 0 0 1 0 20h-7a15 15 0 0 1-13 7h-6a15 15 0 0 1-15-15ZM136 29v10h5a5 5 0 0 0 0-10Z${drawRectangle(95, 54, 48, 3)}`;
const BAG = `M106 24h38l4 33h-46Z${drawCircle(116, 32, 2)}${drawCircle(134, 32, 2)}M114 22a11 12 0 0 1 22 0h-4a7 8 0 0 0-14 0Z`;
const GIFT_BOX = `${drawAll([101, 127], x => drawRectangle(x, 22, 22, 9))}${drawAll([105, 127], x => drawRectangle(x, 33, 18, 24))}M124 20c-14 0-17-10-10-11 5 0 8 5 10 11ZM126 20c14 0 17-10 10-11-5 0-8 5-10 11Z`;

const EMBLEMS_BY_CATEGORY = {
  gaming: [PIXEL_HEART, GAMEPAD],
  rides: [CAR, MAP_PIN],
  entertainment: [EQUALIZER, PLAY_BUTTON],
  food: [CUP, BOWL],
  shopping: [BAG, GIFT_BOX],
};
const BACKDROPS = [
  'M0 100V70C50 40 100 95 160 50V100Z',
  'M0 100V86L160 44V100Z',
  `${drawCircle(10, 108, 72)}${drawCircle(160, 104, 30)}`,
];

export const CATEGORIES = Object.keys(EMBLEMS_BY_CATEGORY);

/** The same brand always gets the same artwork. */
export const getArtwork = (brandId, category) => {
  const hash = [...brandId].reduce((sum, text) => sum + text.charCodeAt(0), 0);
  const emblems = EMBLEMS_BY_CATEGORY[category];
  return {
    backdrop: BACKDROPS[hash % BACKDROPS.length],
    emblem: emblems[hash % emblems.length],
  };
};
