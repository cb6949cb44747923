import { expect } from '@playwright/test';
import { createSimulatorClient } from '../../dev/simulator/client';

/** Allows withdrawals of up to 4,000 pesos. */
export const LARGE_CHAIN = 'Súper La Milpa';
/** Allows withdrawals of up to 1,000 pesos. */
export const SMALL_CHAIN = 'Tiendita Express';

// A worker has its own database, so a module-level count keeps people unique.
let personCount = 0;

const buildRosterEntry = overrides => {
  personCount += 1;
  const curpSuffix = personCount.toString(36).toUpperCase().padStart(2, '0');
  return {
    curp: `VASE580314MJCRTL${curpSuffix}`,
    fullName: 'Elena Vargas Soto',
    birthDate: '1958-03-14',
    email: `elena.vargas${personCount}@example.com`,
    accepted: true,
    ...overrides,
  };
};

/** The simulator's client, plus factories that give each test its own people. */
export const createSimulator = apiUrl => {
  const client = createSimulatorClient(apiUrl);

  let depositCount = 0;

  /** Options: amountCents, program, period, availableInDays, expiresInDays. */
  const createDeposit = async (curp, overrides) => {
    depositCount += 1;
    const deposit = {
      curp,
      program: 'Pensión para Personas Mayores',
      period: `Pago ${depositCount}`,
      amountCents: 300_000,
      ...overrides,
    };
    await client.createDeposit(deposit);
    return deposit;
  };

  const addDeposits = async (person, optionsList) => {
    const deposits = [];
    for (const options of optionsList) {
      deposits.push(await createDeposit(person.curp, options));
    }
    return { ...person, deposits };
  };

  /** Options: the roster's fields, and `deposits`, a list of createDeposit options. */
  const createRosterEntry = async ({ deposits = [], ...overrides } = {}) => {
    const entry = buildRosterEntry(overrides);
    await client.createRosterEntry(entry);
    return addDeposits(entry, deposits);
  };

  /**
   * Registers a holder. Options: those of createRosterEntry, `username`,
   * `password`, `pin` (null for none), `hasHistory` (six months of movements,
   * which leave a balance), `balanceCents` (collected as one benefit) and
   * `paymentCount` (past payments of one peso).
   */
  const createHolder = async ({
    username = `elena${1000 + personCount}`,
    password = 'Girasol2468',
    pin = '482915',
    balanceCents = 0,
    hasHistory = false,
    paymentCount = 0,
    deposits = [],
    ...rosterOptions
  } = {}) => {
    const entry = await createRosterEntry(rosterOptions);
    const login = { username, password, pin };
    await client.createHolder({
      curp: entry.curp,
      login,
      balanceCents,
      hasHistory,
      paymentCount,
    });
    return addDeposits({ ...entry, ...login }, deposits);
  };

  /** Returns the newest message to `address` whose text matches `textPattern`. */
  const waitForMessage = async (address, textPattern) => {
    let message;
    await expect
      .poll(
        async () => {
          message = (await client.listMessages()).find(
            ({ to, text }) => to === address && text.match(textPattern),
          );
          return message;
        },
        { message: `e-mail to ${address} that matches ${textPattern}` },
      )
      .toBeDefined();
    return message;
  };

  const waitForEmailedCode = async address => {
    const codePattern = /\b\d{4} ?\d{4}\b/;
    const { text } = await waitForMessage(address, codePattern);
    return text.match(codePattern)[0].replace(' ', '');
  };

  /** Acts as the cashier. A refusal rejects with an error that has `code` and `details`. */
  const redeemAtStore = async (
    code,
    { chain = LARGE_CHAIN, purchaseCents = 5_000 } = {},
  ) => {
    const { partners } = await client.getSamples();
    return client.redeemWithdrawal(
      partners.find(({ name }) => name === chain),
      { code, purchaseCents },
    );
  };

  return {
    ...client,
    createDeposit,
    createHolder,
    createRosterEntry,
    redeemAtStore,
    waitForEmailedCode,
    waitForMessage,
  };
};
