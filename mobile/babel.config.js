module.exports = api => {
  api.cache.using(() => process.env.SALONSETU_SERVER_URL);
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // Zod needs it, and the preset leaves it out.
      '@babel/plugin-transform-export-namespace-from',
      // Jest learns its server's address only at run time.
      ...(api.env('test')
        ? []
        : [['transform-inline-environment-variables', { include: ['SALONSETU_SERVER_URL'] }]]),
    ],
  };
};
