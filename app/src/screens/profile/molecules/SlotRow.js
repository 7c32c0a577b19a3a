import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../atoms/Flex';
import { GlyphTile } from '../../../atoms/GlyphTile';
import { Txt } from '../../../atoms/Txt';

const STATE_TONES = { missing: 'neutral', uploaded: 'green', approved: 'green', rejected: 'red' };
const KIND_ICONS = { identity: 'card-account-details-outline', certificate: 'certificate-outline' };

export const slotTitle = (t, { kind, category }) =>
  t(`application.documents.${kind}`, { category: category && t(`categories.${category}`) });

/** A needed document and its state. The tile turns green once it is in. */
export function SlotRow({ slot }) {
  const { t } = useTranslation();
  const tone = STATE_TONES[slot.state];
  return (
    <Row gap="md">
      <GlyphTile icon={slot.state === 'approved' ? 'check-decagram' : KIND_ICONS[slot.kind]} tone={tone} />
      <Column gap="xxs" grow>
        <Txt variant="strong">{slotTitle(t, slot)}</Txt>
        <Txt variant="label" tone={tone}>
          {t(`application.slots.${slot.state}`)}
        </Txt>
      </Column>
    </Row>
  );
}
