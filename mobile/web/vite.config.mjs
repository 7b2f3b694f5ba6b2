import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { subsetFonts } from './fonts-plugin.mjs';

const here = (...parts) => path.resolve(import.meta.dirname, ...parts);
const ICONS = '@react-native-vector-icons/material-design-icons';

/** Writes the service worker, and the compressed copies that the server sends as they are. */
const finishBuild = () => ({
  name: 'finish-build',
  writeBundle({ dir }, bundle) {
    const assets = Object.keys(bundle).filter(file => file.startsWith('assets/'));
    for (const file of assets.filter(name => /\.(js|css)$/.test(name))) {
      const bytes = readFileSync(path.join(dir, file));
      const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
      writeFileSync(path.join(dir, `${file}.br`), brotliCompressSync(bytes, { params }));
      writeFileSync(path.join(dir, `${file}.gz`), gzipSync(bytes));
    }
    const build = {
      id: createHash('sha256').update(assets.join()).digest('hex'),
      files: assets.map(file => `/app/${file}`),
    };
    writeFileSync(
      path.join(dir, 'service-worker.js'),
      `const BUILD = ${JSON.stringify(build)};\n${readFileSync(here('service-worker.js'))}`,
    );
  },
});

/**
 * Chrome compiles a classic script in full when the service worker saves it, and keeps the result.
 * A module would be compiled again, function by function, at every start.
 */
const classicScript = () => ({
  name: 'classic-script',
  config: () => ({
    build: { cssCodeSplit: false, rolldownOptions: { output: { format: 'iife', strict: true } } },
  }),
  transformIndexHtml: {
    order: 'post',
    handler: html => html.replace('type="module" crossorigin', 'defer'),
  },
});

export default defineConfig({
  root: here(),
  base: '/app/',
  plugins: [react(), subsetFonts(here('../src')), classicScript(), finishBuild()],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^#domain/, replacement: here('../../domain') },
      // Paper asks for the entry that would bundle the whole icon font.
      { find: new RegExp(`^${ICONS}$`), replacement: `${ICONS}/static` },
    ],
    extensions: [
      '.web.js',
      '.web.jsx',
      '.web.ts',
      '.web.tsx',
      '.js',
      '.jsx',
      '.mjs',
      '.ts',
      '.tsx',
      '.json',
    ],
  },
  build: {
    outDir: here('../dist'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2500,
    reportCompressedSize: false,
  },
});
