module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves out the parts of Paper that the app does not import. A name that it lacks, such as MD3DarkTheme, brings all back.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
