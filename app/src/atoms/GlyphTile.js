import { StyleSheet, View } from 'react-native';
import { SIZE, useColors } from '../theme';
import { Glyph } from './Glyph';

export function GlyphTile({ icon, tone = 'brand', size = SIZE.touch }) {
  const look = { width: size, height: size, borderRadius: size * 0.28, backgroundColor: useColors()[`${tone}Tint`] };
  return (
    <View style={[styles.tile, look]}>
      <Glyph name={icon} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
