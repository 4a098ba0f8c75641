const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper loads its default icon set whether or not it draws one. Ours saves that set's map and 1.3 MB font.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === '@expo/vector-icons/MaterialCommunityIcons' ? '@expo/vector-icons/Ionicons' : name,
    platform,
  );

module.exports = config;
