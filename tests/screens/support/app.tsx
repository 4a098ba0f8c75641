import { afterEach, beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { call } from '@/lib/api/client';
import { deviceStorage } from '@/lib/offline/storage';
import { currentAccount } from '@/lib/session';

const { sessions } = JSON.parse(process.env.STAND_IN);

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
configure({ asyncUtilTimeout: 20_000 });

// A real server answers in its own time, outside any `act`.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

afterEach(async () => {
  await currentAccount.get()?.close();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

/** Calls the stand-in as one of its people. */
export const as = (name) => (method, url, data?) => call({ method, url, data }, sessions[name].token);

/** Starts the whole app at a path, signed in as one of the stand-in's people, or as nobody. */
export async function openApp(name, initialUrl = '/', language = 'en') {
  if (name) await deviceStorage.write('session', sessions[name]);
  await deviceStorage.write('language', language);
  currentAccount.set(undefined);
  // Not `renderRouter`, which fakes the clock that the server's replies need.
  render(<ExpoRoot context={getMockContext('./app')} location={initialUrl} />);
}
