const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
const ownNode = path.join(__dirname, '.node', path.sep).replace(/\W/g, '\\$&');

config.resolver.assetExts.push('wasm');
config.resolver.blockList = [config.resolver.blockList, new RegExp(`^${ownNode}`)].flat();

// A module runs when it is first used, so launching runs only the code behind Today.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true }
});

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
