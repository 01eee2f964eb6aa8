module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves out the unused parts of Paper. A name that the plugin does not know, such as MD3DarkTheme, brings all back.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
