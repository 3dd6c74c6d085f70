module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports of react-native-paper, so that a release bundles only the components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
