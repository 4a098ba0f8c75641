import {
  AndroidConfig,
  withAndroidColors,
  withAndroidStyles,
  withMainApplication,
  type ConfigPlugin,
} from 'expo/config-plugins';

const NIGHT_MODE = `
    androidx.appcompat.app.AppCompatDelegate.setDefaultNightMode(androidx.appcompat.app.AppCompatDelegate.MODE_NIGHT_YES)`;

/** Dark from the launch screen on, whatever the phone's own mode. */
const withDarkAndroid: ConfigPlugin<{ accent: string }> = (config, { accent }) => {
  // React Native colours the navigation bar by the night mode, before any script runs.
  withMainApplication(config, (mod) => {
    const application = mod.modResults;
    if (!application.contents.includes(NIGHT_MODE))
      application.contents = application.contents.replace('super.onCreate()', `$&${NIGHT_MODE}`);
    return mod;
  });

  withAndroidColors(config, (mod) => {
    AndroidConfig.Colors.assignColorValue(mod.modResults, { name: 'colorAccent', value: accent });
    return mod;
  });

  return withAndroidStyles(config, (mod) => {
    const set = (theme: string, name: string, value: string): unknown =>
      AndroidConfig.Styles.assignStylesValue(mod.modResults, {
        add: true,
        parent: { name: theme },
        name,
        value,
      });
    // The launch screen is drawn before the night mode is set, so the theme itself has to be dark.
    for (const { $: theme } of mod.modResults.resources.style ?? [])
      if (theme.name === 'AppTheme') theme.parent = 'Theme.AppCompat.NoActionBar';
    set('AppTheme', 'colorAccent', '@color/colorAccent');
    // In place of Expo's grid. Android 12 and later draw the app's icon on it.
    set('Theme.App.SplashScreen', 'android:windowBackground', '@color/activityBackground');
    return mod;
  });
};

export default withDarkAndroid;
