import { matchesSearch } from './search';

it.each(['', '  ', 'TELEFONO', 'fóno tel', 'internet '])(
  'matches %j whatever its case, accents and word order',
  query => {
    expect(matchesSearch('Teléfono e internet', query)).toBe(true);
  },
);

it('requires every word of the query', () => {
  expect(matchesSearch('Teléfono e internet', 'internet gas')).toBe(false);
});
