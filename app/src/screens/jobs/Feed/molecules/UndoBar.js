import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../../atoms/ActionButton';
import { Column, Row } from '../../../../atoms/Flex';
import { GlyphButton } from '../../../../atoms/GlyphButton';
import { Txt } from '../../../../atoms/Txt';

export function UndoBar({ action, onClose }) {
  const { t } = useTranslation();
  return (
    <Row role="status">
      <Column grow>
        <Txt>{t('feed.hidden')}</Txt>
      </Column>
      <ActionButton size="small" {...action} />
      <GlyphButton icon="x" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}
