import { StyleSheet } from 'react-native';
import { Row } from '../../../atoms/Flex';
import { Glyph } from '../../../atoms/Glyph';
import { Txt } from '../../../atoms/Txt';
import { SPACE } from '../../../theme';

/** One fact behind its icon. `strong` is for the fact that is read first. */
export function IconLine({ icon, text, tone, strong }) {
  return (
    <Row top>
      <Glyph name={icon} size={16} tone={tone ?? 'inkFaint'} style={strong ? styles.low : styles.mark} />
      <Txt variant={strong ? 'strong' : 'caption'} tone={tone ?? (strong ? 'ink' : 'inkSoft')}>
        {text}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({ mark: { marginTop: 1 }, low: { marginTop: SPACE.xs - 1 } });
