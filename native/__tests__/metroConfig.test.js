jest.mock('@react-native/metro-config', () => ({
  getDefaultConfig: () => ({transformer: {getTransformOptions: async () => ({transform: {inlineRequires: true}})}}),
  mergeConfig: (defaultConfig, overrides) => ({...defaultConfig, ...overrides}),
}));

function loadConfig(apiUrl) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', {...process.env, API_URL: apiUrl});
  return require('../../metro.config');
}

function getTransformOptions({apiUrl, dev}) {
  return loadConfig(apiUrl).transformer.getTransformOptions(['index.js'], {dev});
}

describe('metro.config.js', () => {
  it.each([undefined, 'http://api.example.com', 'https://'])('should fail a release for API_URL %s', async (apiUrl) => {
    await expect(getTransformOptions({apiUrl, dev: false})).rejects.toThrow('requires an https URL');
  });

  it('should accept a release with an https API_URL', async () => {
    const options = await getTransformOptions({apiUrl: 'https://api.example.com', dev: false});

    expect(options).toEqual({transform: {inlineRequires: true}});
  });

  it('should accept a development bundle without API_URL', async () => {
    expect(await getTransformOptions({dev: true})).toEqual({transform: {inlineRequires: true}});
  });

  it('should not share cached transforms between API_URL values', () => {
    expect(loadConfig('https://a.example.com').cacheVersion).not.toBe(loadConfig('https://b.example.com').cacheVersion);
  });
});
