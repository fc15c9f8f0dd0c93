import createConfig from '../../app.config';

function setEnvironment(NODE_ENV: 'production' | 'development', CHALKLINE_SERVER_URL?: string) {
  jest.replaceProperty(process, 'env', { NODE_ENV, CHALKLINE_SERVER_URL });
}

afterEach(() => jest.restoreAllMocks());

it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'refuses a release with the server address %p',
  (serverUrl) => {
    setEnvironment('production', serverUrl);
    expect(createConfig).toThrow('CHALKLINE_SERVER_URL');
  },
);

it('gives a release its HTTPS server address without a trailing slash', () => {
  setEnvironment('production', 'https://api.example.com/');
  expect(createConfig().extra?.serverUrl).toBe('https://api.example.com');
});

it('allows a development build without a server address', () => {
  setEnvironment('development');
  expect(createConfig).not.toThrow();
});
