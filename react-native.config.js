module.exports = {
  dependencies: {
    // It needs a Google Maps key on Android, where TileMap draws the map instead.
    'react-native-maps': { platforms: { android: null } },
  },
};
