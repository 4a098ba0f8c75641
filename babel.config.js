module.exports = (api) => {
  api.cache(true);
  // Paper's plugin rewrites imports to single components, so the rest of Paper stays out of the bundle.
  return { presets: ['babel-preset-expo'], plugins: ['react-native-paper/babel'] };
};
