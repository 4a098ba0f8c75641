import Constants from 'expo-constants';

const configured = Constants.expoConfig?.extra?.apiUrl as string | undefined;
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** From `API_URL` at build time; in development, the machine that serves the bundle. */
export const SERVER_ORIGIN = configured?.replace(/\/api$/, '') ?? `http://${developmentHost}:8080`;
