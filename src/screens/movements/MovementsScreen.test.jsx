import { screen } from '@testing-library/react-native';

import { createSuccess, REFUSALS } from '../../../dev/fakes/api/responses';
import {
  benefitMovement,
  withdrawalMovement,
} from '../../../dev/fakes/api/samples';
import {
  advanceSeconds,
  createDeferred,
  fakes,
  pressButton,
  pressControl,
  renderSignedIn,
} from '../../../test/renderApp';
import { getRangeParams } from './movementFilter';

const createPage = (...items) => createSuccess({ items, nextCursor: null });

const openMovements = async () => {
  await renderSignedIn();
  await pressControl('tab', 'Movimientos');
};

it('discards the page of a filter that changed during its load', async () => {
  await openMovements();
  const stalePage = createDeferred();
  fakes.api.setResponse('GET /movements', ({ query }) =>
    query.type.includes('benefit')
      ? stalePage.promise
      : createPage(withdrawalMovement),
  );
  await pressControl('radio', 'Apoyos');
  await pressControl('radio', 'Retiros');

  stalePage.resolve(createPage(benefitMovement));
  await advanceSeconds(1);

  expect(screen.getByText(withdrawalMovement.counterparty)).toBeOnTheScreen();
  expect(screen.queryByText(benefitMovement.counterparty)).toBeNull();
});

it('leads from the empty list to Home, also a second time', async () => {
  fakes.api.setResponse('GET /movements', createPage());
  await openMovements();
  await pressButton('Ir al inicio');
  await pressControl('tab', 'Movimientos');

  await pressButton('Ir al inicio');

  expect(screen.getByRole('tab', { name: 'Inicio' })).toBeSelected();
});

it('lists a movement under its day in the time zone of the phone', async () => {
  jest.setSystemTime(new Date('2027-02-10T18:00:00Z'));
  fakes.api.setResponse(
    'GET /movements',
    createPage({ ...benefitMovement, createdAt: '2027-02-01T03:30:00Z' }),
  );

  await openMovements();

  expect(screen.getByText('domingo 31 de enero')).toBeOnTheScreen();
  expect(screen.getByText('Apoyo · 9:30 p.m.')).toBeOnTheScreen();
});

it('filters by whole days in the time zone of the phone', () => {
  const day = new Date('2027-02-01T03:30:00Z');

  expect(getRangeParams({ firstDay: day, lastDay: day })).toEqual({
    from: '2027-01-31T06:00:00.000Z',
    to: '2027-02-01T06:00:00.000Z',
  });
});

it('loads a filter again after a failure', async () => {
  await openMovements();
  fakes.api.setResponse('GET /movements', REFUSALS.internalError);
  await pressControl('radio', 'Retiros');
  fakes.api.setResponse('GET /movements', createPage(withdrawalMovement));

  await pressButton('Intentar de nuevo');

  expect(screen.getByText(withdrawalMovement.counterparty)).toBeOnTheScreen();
});

it('mounts fewer than 40 rows of 5,000', async () => {
  const movements = Array.from({ length: 5000 }, (_, index) => ({
    ...benefitMovement,
    id: `movement-${index}`,
  }));
  fakes.api.setResponse('GET /movements', createPage(...movements));

  await openMovements();

  expect(screen.getAllByText(benefitMovement.counterparty).length).toBeLessThan(
    40,
  );
});
