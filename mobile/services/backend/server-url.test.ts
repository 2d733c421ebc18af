import { getServerUrl } from './server-url';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test.each(['http://berthbook.example', 'http://localhost:3000', 'berthbook.example', ''])(
  'the release app refuses the server URL "%s"',
  (serverUrl) => {
    process.env.EXPO_PUBLIC_API_URL = serverUrl;
    expect(getServerUrl).toThrow('EXPO_PUBLIC_API_URL must be an https origin');
  },
);

test('the release app uses the origin of an https server URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://berthbook.example/';
  expect(getServerUrl()).toBe('https://berthbook.example');
});
