const PRODUCTION_ENVIRONMENT = {
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_MANIFEST_URL: 'https://updates.duskline.example/manifest.json',
  EXPO_PUBLIC_LOG_RELAY_URL: 'https://relay.duskline.example',
};

function loadConfig(environment) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', environment);
  return jest.requireActual('../app.config');
}

describe('production app config', () => {
  it('loads with both HTTPS addresses', () => {
    expect(loadConfig(PRODUCTION_ENVIRONMENT).name).toBe('Duskline');
  });

  it.each([
    ['EXPO_PUBLIC_MANIFEST_URL', undefined],
    ['EXPO_PUBLIC_LOG_RELAY_URL', undefined],
    ['EXPO_PUBLIC_LOG_RELAY_URL', 'http://relay.duskline.example'],
  ])('fails if %s is %s', (name, value) => {
    expect(() =>
      loadConfig({...PRODUCTION_ENVIRONMENT, [name]: value}),
    ).toThrow(name);
  });
});
