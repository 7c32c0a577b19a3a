import { StyleSheet } from 'react-native';
import { ActionButton } from '../atoms/ActionButton';
import { Column } from '../atoms/Flex';
import { GlyphTile } from '../atoms/GlyphTile';
import { Txt } from '../atoms/Txt';
import { SPACE } from '../theme';

/** What shows where there is nothing yet. `action` is the props of the button that leads on. */
export function BlankSlate({ icon = 'inbox', tone, title, hint, action, children }) {
  return (
    <Column center style={styles.slate}>
      <GlyphTile icon={icon} tone={tone} size={64} />
      <Column gap="xs" style={styles.words}>
        <Txt variant="heading" center>
          {title}
        </Txt>
        {hint ? (
          <Txt tone="inkSoft" center>
            {hint}
          </Txt>
        ) : null}
      </Column>
      {action ? <ActionButton {...action} /> : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  slate: { paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.lg },
  words: { width: '100%', maxWidth: 380 },
});
