const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const root = path.resolve(__dirname, '..');
const serverUrl = process.env.SALONSETU_SERVER_URL ?? '';

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(root, 'domain'), path.join(root, 'node_modules')],
  // The address is compiled in, so a bundle for another server must not reuse the cache.
  cacheVersion: serverUrl,
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name.replace(/^#domain/, path.join(root, 'domain')),
        platform,
      ),
  },
  transformer: {
    async getTransformOptions(entryFiles, { dev }) {
      if (!dev && !serverUrl.startsWith('https://')) {
        throw new Error('A release build needs SALONSETU_SERVER_URL to be an https:// address.');
      }
      return { transform: { experimentalImportSupport: false, inlineRequires: true } };
    },
  },
});
