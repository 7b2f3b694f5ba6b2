import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);

const ICONS = '@react-native-vector-icons/material-design-icons';
const GLYPH_MAP = require.resolve(`${ICONS}/glyphmaps/MaterialDesignIcons.json`);
const STYLESHEET = 'virtual:fonts.css';

const TEXT_FONTS = {
  'Inter-Regular': '400Regular',
  'Inter-SemiBold': '600SemiBold',
  'Inter-ExtraBold': '800ExtraBold',
};

const range = (from, to) =>
  String.fromCodePoint(...Array.from({ length: to - from + 1 }, (_, index) => from + index));

// Other scripts, such as Devanagari, fall back to the device's own fonts.
const LATIN = `${range(0x20, 0x7e)}${range(0xa0, 0xff)}₹–—‘’“”•…→−™`;

/** The icons whose names appear in quotes in the app's source. */
function usedGlyphs(sourceFolder) {
  const source = readdirSync(sourceFolder, { recursive: true })
    .filter(file => /\.jsx?$/.test(file))
    .map(file => readFileSync(path.join(sourceFolder, file), 'utf8'))
    .join('\n');
  const quoted = new Set(source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  return Object.fromEntries(
    Object.entries(require(GLYPH_MAP)).filter(([name]) => quoted.has(name)),
  );
}

/** Ships only the letters and icons in use: the whole fonts would be 1.7 MB. */
export function subsetFonts(sourceFolder) {
  const glyphs = usedGlyphs(sourceFolder);
  const fonts = [
    ...Object.entries(TEXT_FONTS).map(([family, weight]) => ({
      family,
      file: `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
      text: LATIN,
      weight: parseInt(weight),
    })),
    {
      family: 'MaterialDesignIcons',
      file: `${ICONS}/fonts/MaterialDesignIcons.ttf`,
      text: String.fromCodePoint(...Object.values(glyphs)),
    },
  ];
  return {
    name: 'subset-fonts',
    enforce: 'pre',
    resolveId: id => (id === STYLESHEET ? `\0${STYLESHEET}` : null),
    async load(id) {
      if (id === GLYPH_MAP) return JSON.stringify(glyphs);
      if (id !== `\0${STYLESHEET}`) return null;
      const rules = fonts.map(async ({ family, file, text, weight = 400 }) => {
        const whole = readFileSync(require.resolve(file));
        const source = await subsetFont(whole, text, { targetFormat: 'woff2' });
        const asset = this.emitFile({ type: 'asset', name: `${family}.woff2`, source });
        return `@font-face { font-family: '${family}'; font-weight: ${weight}; src: url('__VITE_ASSET__${asset}__'); font-display: swap; }`;
      });
      return (await Promise.all(rules)).join('\n');
    },
  };
}
