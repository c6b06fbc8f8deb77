import Constants from 'expo-constants';
import { resolveApiUrl } from './resolve-api-url';

test.each([
  ['surrounding white space', ' https://rides.example.edu.gh '],
  ['a trailing slash', 'https://rides.example.edu.gh/'],
])('removes %s', (_description, configuredUrl) => {
  expect(resolveApiUrl(configuredUrl)).toBe('https://rides.example.edu.gh');
});

test('replaces localhost with the bundler’s host in development', () => {
  jest.replaceProperty(Constants, 'expoConfig', { name: 'Rider', slug: 'rider', hostUri: '192.168.1.20:8081' });

  expect(resolveApiUrl('http://localhost:3000')).toBe('http://192.168.1.20:3000');
});

test('names the missing variable on a phone', () => {
  expect(() => resolveApiUrl(undefined)).toThrow('EXPO_PUBLIC_API_URL must be set');
});
