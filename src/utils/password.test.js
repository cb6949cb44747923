import openapi from '../../server/openapi.json';
import {
  getPasswordErrorKey,
  getPasswordStrength,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from './password';

describe('password rules', () => {
  it("have the API's length limits", () => {
    expect(
      openapi.components.schemas.RegistrationBody.properties.password,
    ).toMatchObject({
      minLength: MIN_PASSWORD_LENGTH,
      maxLength: MAX_PASSWORD_LENGTH,
    });
  });

  it.each(['girasol2', 'ñ2468024', 'mi casa 7 '])('accept "%s"', password => {
    expect(getPasswordErrorKey(password)).toBeUndefined();
  });

  it.each([
    ['length', undefined],
    ['length', 'girasl2'],
    ['length', 'a1🌻🌻🌻'],
    ['letter', '24682468'],
    ['digit', 'girasoles'],
    ['tooLong', 'a1'.padEnd(MAX_PASSWORD_LENGTH + 1, 'x')],
  ])('report the %s error (case %#)', (ruleName, password) => {
    expect(getPasswordErrorKey(password)).toBe(
      `newPassword.errors.${ruleName}`,
    );
  });
});

describe('getPasswordStrength', () => {
  it.each([
    ['girasol', 'incomplete'],
    ['contraseña1234', 'weak'],
    ['aaaaaaaaaaaa1', 'weak'],
    ['girasol2', 'good'],
    ['girasol de 1958', 'strong'],
  ])('rates "%s" as %s', (password, strength) => {
    expect(getPasswordStrength(password)).toBe(strength);
  });
});
