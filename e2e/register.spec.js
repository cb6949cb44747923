import { expectText, submitField } from './accountFlows';
import { expect, test } from './support';

const PASSWORD = 'Jacaranda57';
const CODE_LABEL = 'Código de 8 números';
const EMAIL_LABEL = 'Correo (opcional)';

const acceptDocuments = async phone => {
  await phone.openApp();
  await phone.pressButton('Registrarme');
  await phone.page.getByRole('checkbox', { name: 'términos' }).click();
  await phone.page.getByRole('checkbox', { name: 'privacidad' }).click();
  await phone.pressButton('Continuar');
};

const submitCurp = async (phone, curp) => {
  await acceptDocuments(phone);
  await submitField(phone, 'CURP', curp);
};

const verifyByEmail = async (phone, simulator, { curp, email }) => {
  await submitCurp(phone, curp);
  const code = await simulator.waitForEmailedCode(email);
  await submitField(phone, CODE_LABEL, code);
};

const submitInstitutionCode = async (phone, simulator, curp) => {
  const code = await simulator.issueVerificationCode(curp);
  await submitField(phone, CODE_LABEL, code);
};

const submitPassword = async (
  phone,
  password = PASSWORD,
  confirmation = password,
) => {
  await phone.pressButton('Sí, soy yo');
  await phone.getField('Contraseña').fill(password);
  await phone.getField('Repite tu contraseña').fill(confirmation);
  await phone.pressButton('Crear mi cuenta');
};

const readUsername = phone => phone.getText(/^[a-z]+\d+$/).textContent();

test('acceptance check 1: an accepted CURP registers once', async ({
  phone,
  simulator,
}) => {
  const entry = await simulator.createRosterEntry();
  await verifyByEmail(phone, simulator, entry);
  await expectText(phone, entry.fullName);
  await expectText(phone, '14 de marzo de 1958');
  await submitPassword(phone);
  await expectText(phone, 'usuario enviado a tu correo');

  await submitCurp(phone, entry.curp);

  await expectText(phone, 'Esta CURP ya tiene una cuenta');
  await phone.pressButton('Iniciar sesión');
  await expect(phone.getField('Usuario')).toBeVisible();
});

test('acceptance check 2: a CURP missing from the roster stays on step 2', async ({
  phone,
}) => {
  await submitCurp(phone, 'OXCA550101HYNYHN99');

  await expectText(phone, 'No encontramos esta CURP en el padrón');
  await expectText(phone, 'Paso 2 de 4');
  await phone.expectAccessible();
});

test('hints at a typing mistake when the check digit is wrong', async ({
  phone,
}) => {
  await submitCurp(phone, 'MECR560412MJCNRS08');

  await expectText(phone, 'compárala con tu documento');
});

test('e-mails the username to the edited address', async ({
  phone,
  simulator,
}) => {
  const entry = await simulator.createRosterEntry();
  const email = `nuevo.${entry.email}`;
  await verifyByEmail(phone, simulator, entry);

  await phone.getField(EMAIL_LABEL).fill(`${email} `);
  await submitPassword(phone);

  const username = await readUsername(phone);
  const message = await simulator.waitForMessage(email, /usuario/);
  expect(message.text).toContain(username);
});

test('leads to Sign in with the username filled in', async ({
  phone,
  simulator,
}) => {
  await verifyByEmail(phone, simulator, await simulator.createRosterEntry());
  await submitPassword(phone);
  const username = await readUsername(phone);

  await phone.pressButton('Iniciar sesión');

  await expect(phone.getField('Usuario')).toHaveValue(username);
  await phone.getField('Contraseña').fill(PASSWORD);
  await phone.pressButton('Entrar');
  await expectText(phone, 'Crea tu NIP');
});

test('registers without a mailbox through the institution code', async ({
  phone,
  simulator,
}) => {
  const { curp } = await simulator.createRosterEntry({ email: null });
  await submitCurp(phone, curp);
  await expectText(phone, 'Tu programa no tiene un correo tuyo');

  await submitInstitutionCode(phone, simulator, curp);
  await submitPassword(phone);

  expect(await readUsername(phone)).toMatch(/^elena/);
  await expect(phone.getText('usuario enviado')).toBeHidden();
});

test('accepts the institution code after the daily e-mail limit', async ({
  phone,
  request,
  simulator,
}) => {
  const { curp, fullName } = await simulator.createRosterEntry();
  for (let codeCount = 0; codeCount < 5; codeCount += 1) {
    await request.post('/api/register/check', { data: { curp } });
  }
  await submitCurp(phone, curp);
  await expectText(phone, 'Por hoy ya no podemos enviar más códigos');

  await submitInstitutionCode(phone, simulator, curp);

  await expectText(phone, fullName);
});

for (const [curp, typedText] of [
  ['OXCA550101HYNYHN04', 'oxca550101hynyhn04'],
  ['LOPA080229XDFPRLA6', ' LOPA 0802 29XD FPRL A6 '],
]) {
  test(`registers ${curp} typed as "${typedText}"`, async ({
    phone,
    simulator,
  }) => {
    const { email } = await simulator.createRosterEntry({ curp });

    await verifyByEmail(phone, simulator, { curp: typedText, email });
    await submitPassword(phone);

    await expectText(phone, 'Tu cuenta está lista');
  });
}

test('requires both documents', async ({ page, phone }) => {
  await phone.openApp();
  await phone.pressButton('Registrarme');
  await page.getByRole('checkbox', { name: 'términos' }).click();

  await phone.pressButton('Continuar');

  await expectText(phone, 'Marca la casilla para continuar');
  await expectText(phone, 'Paso 1 de 4');
});

test('replaces a wrong code with a resent one', async ({
  advanceClock,
  page,
  phone,
  simulator,
}) => {
  const { curp, email, fullName } = await simulator.createRosterEntry();
  await submitCurp(phone, curp);
  const firstCode = await simulator.waitForEmailedCode(email);
  await submitField(phone, CODE_LABEL, '0000 0000');
  await expectText(phone, 'Ese código no es correcto');

  await advanceClock(30);
  await phone.pressButton('Enviar otro código');

  await expectText(phone, 'Te enviamos otro código');
  await expect(page.getByRole('alert')).toBeHidden();
  const readCode = () => simulator.waitForEmailedCode(email);
  await expect.poll(readCode).not.toBe(firstCode);
  await submitField(phone, CODE_LABEL, await readCode());
  await expectText(phone, fullName);
});

test('refuses a confirmation that differs from the password', async ({
  phone,
  simulator,
}) => {
  await verifyByEmail(phone, simulator, await simulator.createRosterEntry());

  await submitPassword(phone, PASSWORD, `${PASSWORD}x`);

  await expectText(phone, 'Las dos contraseñas deben ser iguales');
  await phone.expectAccessible();
});

test('returns to step 3 when the server refuses the address', async ({
  phone,
  simulator,
}) => {
  await verifyByEmail(phone, simulator, await simulator.createRosterEntry());
  await phone.getField(EMAIL_LABEL).fill('elena..soto@example.com');

  await submitPassword(phone);

  await expectText(phone, 'Paso 3 de 4');
  await expectText(phone, 'Revisa tu correo. Debe verse como');
});

test('keeps typed data and the verification when going back', async ({
  phone,
  simulator,
}) => {
  await verifyByEmail(phone, simulator, await simulator.createRosterEntry());
  await phone.getField(EMAIL_LABEL).fill('otra@example.com');

  await phone.pressButton('Regresar');
  await phone.pressButton('Continuar');

  await expect(phone.getField(EMAIL_LABEL)).toHaveValue('otra@example.com');
});

test('asks before leaving with typed data', async ({ phone }) => {
  await acceptDocuments(phone);
  await phone.getField('CURP').fill('OXCA55');
  await phone.pressButton('Regresar');

  await phone.pressButton('Regresar');

  await expectText(phone, '¿Salir del registro?');
  await phone.pressButton('Sí, salir');
  await expect(phone.getButton('Registrarme')).toBeVisible();
});

test('an expired registration token costs only step 2', async ({
  advanceClock,
  phone,
  simulator,
}) => {
  const entry = await simulator.createRosterEntry();
  await verifyByEmail(phone, simulator, entry);
  await phone.getField(EMAIL_LABEL).fill('otra@example.com');
  await advanceClock(2 * 60 * 60);

  await submitPassword(phone);

  await expectText(phone, 'Confirma tu CURP otra vez');
  await phone.pressButton('Continuar');
  await submitInstitutionCode(phone, simulator, entry.curp);
  await phone.pressButton('Sí, soy yo');
  await phone.pressButton('Crear mi cuenta');
  await expectText(phone, 'otra@example.com');
});
