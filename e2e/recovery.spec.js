import {
  CODE_LABEL,
  expectText,
  NEW_PASSWORD,
  NEW_PIN,
  openRecovery,
  postFromOtherPhone,
  recoverAccount,
  signInWithNewPin,
  submitField,
  submitNewPassword,
} from './accountFlows';
import {
  expectBalance,
  expectHeading,
  fillStoreWithdrawal,
  issueStoreToken,
} from './flows';
import { expect, LARGE_CHAIN, test } from './support';

const LIMIT_NOTICE = 'Recuperaste tu cuenta hace poco';

let holder;
let readEmailedCode;
let issueInstitutionCode;

test.beforeEach(async ({ simulator }) => {
  holder = await simulator.createHolder({ balanceCents: 300_000 });
  readEmailedCode = () => simulator.waitForEmailedCode(holder.email);
  issueInstitutionCode = () => simulator.issueVerificationCode(holder.curp);
});

test('an e-mailed code restores access, with a new PIN and a notice', async ({
  phone,
  simulator,
}) => {
  await openRecovery(phone);

  await recoverAccount(phone, holder.curp, readEmailedCode);

  await expectText(phone, holder.username);
  await expectText(phone, 'podrás usar hasta $1,000 en total');
  await signInWithNewPin(phone);
  await expectBalance(phone, '$3,000.00');
  await simulator.waitForMessage(holder.email, /se recuperó/);
});

test('asks for the new password before it opens the account', async ({
  phone,
}) => {
  await openRecovery(phone);
  await recoverAccount(phone, holder.curp, readEmailedCode);

  await phone.pressButton('Entrar a mi cuenta');

  await expect(phone.getField('Usuario')).toHaveValue(holder.username);
  await expect(phone.getField('Contraseña')).toHaveValue('');
});

test('shows nothing of the holder before the code is verified', async ({
  page,
  phone,
}) => {
  await openRecovery(phone);
  await submitField(phone, 'CURP', holder.curp);

  await submitField(phone, CODE_LABEL, '00000000');

  await expectText(phone, 'Ese código no es correcto');
  await expect(page.locator('body')).not.toContainText(/elena/i);
});

test('refuses a CURP that has no account', async ({ phone, simulator }) => {
  await openRecovery(phone);

  await submitField(phone, 'CURP', (await simulator.createRosterEntry()).curp);

  await expectText(phone, 'Esta CURP no tiene una cuenta');
});

test('starts over when the password comes 30 minutes after the code', async ({
  advanceClock,
  phone,
}) => {
  await openRecovery(phone);
  await submitField(phone, 'CURP', holder.curp);
  await submitField(phone, CODE_LABEL, await readEmailedCode());
  await expectText(phone, holder.username);
  await advanceClock(30 * 60);

  await submitNewPassword(phone);

  await expectText(phone, 'Pasó mucho tiempo');
  await expectText(phone, 'Paso 1 de 3');
});

test('opens from the lock, for a holder who forgot the PIN and the password', async ({
  phone,
}) => {
  await phone.openSignedIn(holder);
  await phone.restartApp();
  await phone.pressButton('Olvidé mi NIP');
  await phone.enterPin(NEW_PIN.repeat(2));
  await phone.pressButton('Olvidé mi contraseña');

  await recoverAccount(phone, holder.curp, readEmailedCode);

  await signInWithNewPin(phone);
  await expectBalance(phone, '$3,000.00');
});

test.describe('after an e-mailed recovery', () => {
  test.beforeEach(async ({ phone }) => {
    await openRecovery(phone);
    await recoverAccount(phone, holder.curp, readEmailedCode);
    await signInWithNewPin(phone);
    await expectText(phone, LIMIT_NOTICE);
  });

  test('a debit over 1,000 pesos is refused with the reason', async ({
    phone,
  }) => {
    await fillStoreWithdrawal(phone, '1,500', LARGE_CHAIN);
    await phone.pressButton('Continuar');

    await phone.enterPin(NEW_PIN);

    await expectText(phone, 'solo puedes usar $1,000 más');
  });

  test('the notice ends after 24 hours', async ({ advanceClock, phone }) => {
    await advanceClock(24 * 60 * 60);

    await expect(phone.getText(LIMIT_NOTICE)).toBeHidden();
  });

  test("the institution's code lifts the limit", async ({ phone }) => {
    await phone.pressButton('Ya tengo un código');

    await recoverAccount(phone, holder.curp, issueInstitutionCode);

    await signInWithNewPin(phone);
    await expect(phone.getText(LIMIT_NOTICE)).toBeHidden();
  });
});

test.describe('a lost phone', () => {
  test("has support's number and a way to recover, from Sign in", async ({
    phone,
  }) => {
    await phone.openApp();
    await phone.pressButton('Iniciar sesión');

    await phone.pressButton('Perdí o me robaron mi teléfono');

    await expectText(phone, '800 555 0100');
    await phone.pressButton('Recuperar mi cuenta');
    await expectHeading(phone, 'Recupera tu cuenta');
  });

  test('loses its session and its code to a recovery on another phone', async ({
    phone,
    simulator,
  }) => {
    await phone.openSignedIn(holder);
    await issueStoreToken(phone, holder, '500');
    const code = await phone.readQrCode();
    const { recoveryToken } = await postFromOtherPhone(
      phone,
      '/recovery/verify',
      {
        curp: holder.curp,
        verificationCode: await issueInstitutionCode(),
      },
    );

    await postFromOtherPhone(phone, '/recovery', {
      recoveryToken,
      password: NEW_PASSWORD,
    });

    await expectText(phone, 'Tu sesión en este teléfono terminó');
    await expect(
      simulator.redeemAtStore(code, { chain: 'Tiendita Express' }),
    ).rejects.toMatchObject({ code: 'token_cancelled' });
  });
});

test.describe('a frozen account', () => {
  test.beforeEach(({ simulator }) => simulator.freezeAccount(holder.curp));

  test('says why money actions are off and whom to call', async ({ phone }) => {
    await phone.openSignedIn(holder);

    await expectText(phone, /detenida por seguridad.*800 555 0100/);
    await expect(phone.getButton('Retirar')).toBeDisabled();
  });

  test("is recovered only with the institution's code", async ({ phone }) => {
    await openRecovery(phone);

    await submitField(phone, 'CURP', holder.curp);

    await expectText(phone, 'No podemos enviarte un código por correo');
    await submitField(phone, CODE_LABEL, await issueInstitutionCode());
    await expectText(phone, holder.username);
  });

  test('moves money again once support unfreezes it', async ({
    phone,
    simulator,
  }) => {
    await simulator.unfreezeAccount(holder.curp);
    await phone.openSignedIn(holder);

    await issueStoreToken(phone, holder, '500');

    await expectHeading(phone, 'Tu código de retiro');
  });
});
