// The gesture and animation libraries would add 185 kB to the web build, where a click or Escape closes a sheet.
import { View } from 'react-native';

export const SheetRoot = View;

export function SheetPanel({ head, style, children }) {
  return (
    <View style={style}>
      {head}
      {children}
    </View>
  );
}
