// Paper's plugin keeps the components that are not used out of release bundles.
module.exports = {
  presets: ['babel-preset-expo'],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
