import Constants from 'expo-constants';

const configured = Constants.expoConfig?.extra?.apiUrl as string | undefined;
const bundleHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

if (!configured && !bundleHost && !__DEV__)
  throw new Error('This release was built with no API_URL. Set it in .env, and build again.');

/** From `API_URL` at build time; in development, the machine that serves the bundle. */
export const SERVER_ORIGIN = configured?.replace(/\/api$/, '') ?? `http://${bundleHost ?? 'localhost'}:8080`;
