export const FONT_FILES = {
  InterRegular: require('../../assets/fonts/InterRegular.ttf'),
  InterSemiBold: require('../../assets/fonts/InterSemiBold.ttf'),
  InterBold: require('../../assets/fonts/InterBold.ttf'),
  GlyphsLine: require('../../assets/fonts/GlyphsLine.ttf'),
  GlyphsCare: require('../../assets/fonts/GlyphsCare.ttf'),
};
