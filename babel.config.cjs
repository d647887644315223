module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    // Bundles only the Paper components in use. It has no mapping for the MD2 and MD3 themes,
    // so importing one of those brings in the whole library.
    production: { plugins: ['react-native-paper/babel'] }
  }
}
