const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// The app imports server/src/rules, so only the server's other trees are blocked.
const config = {
  resolver: {blockList: /[/\\]server[/\\](node_modules|dist)[/\\]/},
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
