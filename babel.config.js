module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Bundles only the Paper components that the app imports.
  plugins: ['react-native-paper/babel'],
};
