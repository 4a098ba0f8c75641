import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const UPLOAD_KEY = `
        release {
            // From ~/.gradle/gradle.properties: see docs/phone.md.
            if (findProperty('VOLLEYRANK_STORE_FILE')) storeFile file(findProperty('VOLLEYRANK_STORE_FILE'))
            storePassword findProperty('VOLLEYRANK_STORE_PASSWORD')
            keyAlias findProperty('VOLLEYRANK_KEY_ALIAS')
            keyPassword findProperty('VOLLEYRANK_KEY_PASSWORD')
        }`;

/** Expo's template signs a release with its debug key, which everyone has. With no key of its own, a release fails. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    const gradle = mod.modResults;
    if (!gradle.contents.includes(UPLOAD_KEY)) {
      gradle.contents = gradle.contents
        .replace(/(release \{)\n(?:\s*\/\/.*\n)*(\s*signingConfig signingConfigs\.)debug/, '$1\n$2release')
        .replace('signingConfigs {', `$&${UPLOAD_KEY}`);
    }
    return mod;
  });

export default withReleaseSigning;
