module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports to single components, so that a release holds only the parts of Paper in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
