const loadConfig = environment => {
  jest.resetModules();
  jest.replaceProperty(process, 'env', environment);
  const { Image } = require('react-native');
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({
    uri: 'http://192.0.2.10:8081/assets/src/assets/logo.svg?platform=ios',
  });
  return require('./config').config;
};

afterEach(() => jest.restoreAllMocks());

describe('config', () => {
  it('reads the build variables', () => {
    const config = loadConfig({
      CAUCE_API_URL: 'https://api.example.org',
      CAUCE_SUPPORT_PHONE: '55 0000 0000',
      CAUCE_SUPPORT_EMAIL: 'soporte@example.org',
    });

    expect(config).toEqual({
      apiUrl: 'https://api.example.org',
      supportPhone: '55 0000 0000',
      supportEmail: 'soporte@example.org',
    });
  });

  it('defaults to port 8000 of the Metro host in a debug build', () => {
    expect(loadConfig({}).apiUrl).toBe('http://192.0.2.10:8000');
  });

  it('defaults to example support contacts in a debug build', () => {
    expect(loadConfig({})).toMatchObject({
      supportPhone: '800 000 0000',
      supportEmail: 'ayuda@example.com',
    });
  });
});
