/** Bills in the formats of dev/data/billers.toml, for the panel and for Playwright. */
export const SAMPLE_BILLS = {
  electricity: {
    name: 'CFE',
    reference: '012345678901',
    barcode: '010123456789012701050000026790',
  },
  water: {
    name: 'Agua del Valle',
    reference: '10482276',
    barcode: '1048227627012000014850',
  },
  // Its barcode also fits the format of Agua del Valle.
  ambiguous: {
    name: 'Aguas del Lago',
    reference: '00315542',
    barcode: '7003155422701200021000',
  },
};
