import openapi from '../../server/openapi.json';
import {
  CURP_LENGTH,
  formatCurp,
  getCurpErrorKey,
  normalizeCurp,
} from './curp';

describe('CURP rules', () => {
  it.each(['OXCA550101HYNYHN04', 'LOPA080229XDFPRLA6', 'VACA560412MJCNRS09'])(
    'accepts %s, which strict validators reject',
    curp => {
      expect(getCurpErrorKey(curp)).toBeUndefined();
    },
  );

  it('normalizes lower case, spaces and hyphens', () => {
    expect(normalizeCurp(' oxca-550101 hynyhn04 ')).toBe('OXCA550101HYNYHN04');
  });

  it.each([undefined, 'OXCA550101HYNYHN0'])(
    'reports %s as incomplete',
    curp => {
      expect(getCurpErrorKey(curp)).toBe('curp.incomplete');
    },
  );

  it('reports the letter O in the date as malformed', () => {
    expect(getCurpErrorKey('OXCA55O101HYNYHN04')).toBe('curp.malformed');
  });

  it('formats in three groups', () => {
    expect(formatCurp('OXCA550101HYNYHN04')).toBe('OXCA 550101 HYNYHN04');
  });

  it("fits the API's length limit", () => {
    const { maxLength } =
      openapi.components.schemas.CurpCheckBody.properties.curp;

    expect(CURP_LENGTH).toBeLessThanOrEqual(maxLength);
  });
});
