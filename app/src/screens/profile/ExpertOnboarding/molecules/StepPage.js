import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../../atoms/ActionButton';
import { Column, Row } from '../../../../atoms/Flex';
import { Txt } from '../../../../atoms/Txt';
import { Notice } from '../../../../molecules/Notice';
import { Page } from '../../../../organisms/Page';

/** One step of the application. `frame` holds what the walkthrough adds: the dots, the way back and the button's words. */
export function StepPage({ name, frame, failure, busy, disabled, onSubmit, children }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Notice tone="red" text={failure} />
      <Row wrap>
        {frame.onBack ? (
          <ActionButton variant="quiet" title={t('application.previous')} onPress={frame.onBack} />
        ) : null}
        <ActionButton title={frame.action} busy={busy} disabled={disabled} onPress={onSubmit} style={styles.main} />
      </Row>
    </>
  );
  return (
    <Page footer={footer}>
      {frame.progress}
      <Column gap="xs">
        <Txt variant="title" level={2}>
          {t(`application.${name}.title`)}
        </Txt>
        <Txt tone="inkSoft">{t(`application.${name}.lead`)}</Txt>
      </Column>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 1 } });
