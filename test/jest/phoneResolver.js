const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

/** These packages reach the emulators, so they load their Node builds. */
const NODE_PACKAGES = /firebase|grpc|protobufjs|google|gaxios|gcp-metadata|jose|jwks/;

/** These packages' `.native` files need a phone. */
const NON_NATIVE_PACKAGES = /react-native-worklets|watermelondb/;

module.exports = (request, options) => {
  const location = `${options.basedir.split('node_modules').slice(1).join('')} ${request.startsWith('.') ? '' : request}`;
  if (NODE_PACKAGES.test(location)) {
    return options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] });
  }
  if (NON_NATIVE_PACKAGES.test(location)) {
    const extensions = options.extensions.filter((extension) => !/native|ios|android/.test(extension));
    return resolveForReactNative(request, { ...options, extensions });
  }
  return resolveForReactNative(request, options);
};
