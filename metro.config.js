const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// With package exports enabled, the app and @react-three/fiber resolve different builds of three.
config.resolver.unstable_enablePackageExports = false;

module.exports = config;
