import { expect, it, jest } from '@jest/globals';
import { Appearance, StyleSheet } from 'react-native';

import { textStyle } from '@/components/ui/Text';
import { prepareHost } from '@/lib/platform/host';

function serverOrigin(expoConfig, isDevelopment) {
  const development = jest.replaceProperty(globalThis, '__DEV__', isDevelopment);
  try {
    let origin;
    jest.isolateModules(() => {
      jest.requireMock('expo-constants').default.expoConfig = expoConfig;
      origin = jest.requireActual('@/lib/platform/server').SERVER_ORIGIN;
    });
    return origin;
  } finally {
    development.restore();
  }
}

it('calls the configured server, or in development the machine that serves the bundle', () => {
  expect(serverOrigin({ extra: { apiUrl: 'https://league.example/api' } }, false)).toBe(
    'https://league.example',
  );
  expect(serverOrigin({ hostUri: '192.0.2.7:8081' }, true)).toBe('http://192.0.2.7:8080');
});

it('never lets a release fall back to localhost', () => {
  expect(() => serverOrigin({ extra: {} }, false)).toThrow('no API_URL');
});

it('draws numerals in a face that is loaded, which an italic is not', () => {
  const style = StyleSheet.flatten(textStyle({ variant: 'numeral' }));
  expect([style.fontFamily, style.fontStyle]).toEqual(['Pretendard-Bold', undefined]);
});

it("turns the system's dialogs dark", () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  prepareHost();
  expect(setScheme).toHaveBeenCalledWith('dark');
});
