import { validateResponse } from './contract';
import { createSuccess, DEFAULT_RESPONSES, REFUSALS } from './responses';
import { chain } from './samples';

it.each(Object.entries(DEFAULT_RESPONSES))(
  'answers %s as openapi.json declares',
  (operation, response) => {
    expect(() => validateResponse(operation, response)).not.toThrow();
  },
);

it.each(Object.entries(REFUSALS))(
  'shapes the %s refusal as openapi.json declares',
  (_name, response) => {
    expect(() => validateResponse('POST /withdrawals', response)).not.toThrow();
  },
);

it('rejects a response with a misspelled field', () => {
  const response = createSuccess({ items: [{ ...chain, nmae: chain.name }] });

  expect(() => validateResponse('GET /chains', response)).toThrow('nmae');
});
