import { StyleSheet, View } from 'react-native';
import { Column } from '../atoms/Flex';
import { Glyph } from '../atoms/Glyph';
import { GlyphTile } from '../atoms/GlyphTile';
import { Tappable } from '../atoms/Tappable';
import { Txt } from '../atoms/Txt';
import { SIZE, SPACE } from '../theme';

/** A tile (or `before`), then title, detail and a blue `note`, then `after`. With `onPress` it ends in a chevron. */
export function ListRow({ icon, tone, before, title, detail, note, after, onPress, style, ...rest }) {
  const Box = onPress ? Tappable : View;
  return (
    <Box {...rest} {...(onPress && { onPress })} style={[styles.row, onPress && styles.tappable, style]}>
      {icon ? <GlyphTile icon={icon} tone={tone} /> : before}
      <Column gap="xxs" grow>
        <Txt variant="strong">{title}</Txt>
        {detail ? (
          <Txt variant="caption" tone="inkSoft">
            {detail}
          </Txt>
        ) : null}
        {note ? (
          <Txt variant="label" tone="brand">
            {note}
          </Txt>
        ) : null}
      </Column>
      {after === undefined && onPress ? <Glyph name="chevron-right" tone="inkFaint" /> : after}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: SIZE.touch },
  tappable: { paddingVertical: 10 },
});
