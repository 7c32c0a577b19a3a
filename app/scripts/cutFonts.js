// Cuts the fonts down to the letters and glyphs that the app uses: about 100 kB in place of 2.4 MB.
const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const subsetFont = require('subset-font');
const glyphNames = require('./glyphNames');

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const range = (first, last) => String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, i) => first + i));
const LETTERS = `${range(0x20, 0x7e)}\u00a0ÇçĞğİıÖöŞşÜüÂâÎîÛûÊêÉéÄäß₺€–—‘’“”…•·×−°±µ½©→≤≥`;

async function cut(source, text, name) {
  const font = await subsetFont(readFileSync(require.resolve(source)), text, {
    targetFormat: 'sfnt',
    noLayoutClosure: true,
  });
  writeFileSync(join(__dirname, `../assets/fonts/${name}.ttf`), font);
}

async function cutGlyphs(family, name) {
  const known = require(`${ICONS}/glyphmaps/${family}.json`);
  const unknown = glyphNames[family].filter((glyph) => !known[glyph]);
  if (unknown.length) throw new Error(`${family} has no glyph called ${unknown.join(', ')}`);
  const codes = glyphNames[family].map((glyph) => [glyph, known[glyph]]);
  await cut(`${ICONS}/Fonts/${family}.ttf`, String.fromCodePoint(...codes.map(([, code]) => code)), name);
  return [name, Object.fromEntries(codes)];
}

async function main() {
  for (const weight of ['400Regular', '600SemiBold', '700Bold']) {
    await cut(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`, LETTERS, `Inter${weight.slice(3)}`);
  }
  const codes = [await cutGlyphs('Feather', 'GlyphsLine'), await cutGlyphs('MaterialCommunityIcons', 'GlyphsCare')];
  writeFileSync(
    join(__dirname, '../assets/fonts/glyphs.json'),
    `${JSON.stringify(Object.fromEntries(codes), null, 2)}\n`,
  );
}

main();
