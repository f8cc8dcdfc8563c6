module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Keeps the Paper components that the app does not use out of release bundles.
    env: { production: { plugins: ['react-native-paper/babel'] } }
  };
};
