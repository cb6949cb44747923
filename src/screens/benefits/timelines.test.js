import { deposit, SAMPLE_TIME } from '../../../dev/fakes/api/samples';
import { buildTimelines } from './timelines';

const NOW_MS = Date.parse(SAMPLE_TIME);
const upcomingDeposit = { ...deposit, availableAt: '2027-03-04T06:00:00Z' };

it('leaves out cancelled deposits', () => {
  const deposits = [deposit, upcomingDeposit].map(fields => ({
    ...fields,
    status: 'cancelled',
  }));

  expect(buildTimelines(deposits, NOW_MS)).toEqual({
    nextDeposit: undefined,
    timelines: [],
  });
});

it('joins two spellings of a program, newest first', () => {
  const deposits = [{ ...deposit, program: 'PENSION' }, upcomingDeposit];

  expect(buildTimelines(deposits, NOW_MS).timelines).toMatchObject([
    {
      program: 'Pensión',
      deposits: [{ stage: 'upcoming' }, { stage: 'available' }],
    },
  ]);
});

it('puts a program with a deposit to collect first', () => {
  const deposits = [{ ...upcomingDeposit, program: 'Beca' }, deposit];

  expect(buildTimelines(deposits, NOW_MS).timelines).toMatchObject([
    { program: 'Pensión' },
    { program: 'Beca' },
  ]);
});
