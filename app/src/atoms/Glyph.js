import { Text } from 'react-native';
import glyphs from '../../assets/fonts/glyphs.json';
import { useColors } from '../theme';

const FAMILIES = Object.keys(glyphs);

/** An icon from app/scripts/glyphNames.js. Screen readers skip it, so the words beside it carry the meaning. */
export function Glyph({ name, size = 20, tone = 'inkSoft', style }) {
  const colors = useColors();
  const fontFamily = FAMILIES.find((family) => glyphs[family][name]);
  if (!fontFamily) throw new Error(`There is no glyph "${name}". See app/scripts/glyphNames.js.`);
  const look = { fontFamily, fontSize: size, lineHeight: size, width: size, color: colors[tone], userSelect: 'none' };
  return (
    <Text aria-hidden allowFontScaling={false} style={[look, style]}>
      {String.fromCodePoint(glyphs[fontFamily][name])}
    </Text>
  );
}
