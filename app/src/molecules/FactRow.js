import { StyleSheet } from 'react-native';
import { Row } from '../atoms/Flex';
import { Glyph } from '../atoms/Glyph';
import { Txt } from '../atoms/Txt';

/** A label and its value, which drops to a line of its own when it is long. `total` makes the value large. */
export function FactRow({ icon, label, value, tone, total, children }) {
  return (
    <Row wrap spread gap="xxs" style={styles.row}>
      <Row style={styles.label}>
        {icon ? <Glyph name={icon} size={16} tone="inkFaint" /> : null}
        <Txt tone="inkSoft">{label}</Txt>
      </Row>
      {children ?? (
        <Txt variant={total ? 'title' : 'strong'} tone={tone}>
          {value}
        </Txt>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: 16 }, label: { flexShrink: 1 } });
