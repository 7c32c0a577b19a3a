import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { applicationStage, documentSlots } from '#rules/application.js';
import { ActionButton } from '../../../atoms/ActionButton';
import { Divider } from '../../../atoms/Divider';
import { Column } from '../../../atoms/Flex';
import { GlyphTile } from '../../../atoms/GlyphTile';
import { Surface } from '../../../atoms/Surface';
import { Txt } from '../../../atoms/Txt';
import { Notice } from '../../../molecules/Notice';
import { SPACE } from '../../../theme';
import { SlotRow } from './SlotRow';

const LOOKS = {
  unstarted: { icon: 'clipboard', tone: 'brand', resumes: true },
  needs_documents: { icon: 'upload-cloud', tone: 'brand', resumes: true },
  pending: { icon: 'timer-sand', tone: 'amber' },
  rejected: { icon: 'alert-circle', tone: 'red', resumes: true },
  approved: { icon: 'check-decagram', tone: 'green' },
  suspended: { icon: 'pause-circle', tone: 'red' },
};

/** Where the application stands, with a checklist of its documents. `onResume` leads to whatever is left to do. */
export function ApplicationStatus({ profile, onResume }) {
  const { t } = useTranslation();
  const stage = applicationStage(profile);
  const { icon, tone, resumes } = LOOKS[stage];
  const slots = ['unstarted', 'suspended'].includes(stage) ? [] : documentSlots(profile);
  const lacking = resumes || slots.some((slot) => ['missing', 'rejected'].includes(slot.state));
  return (
    <Surface gap="lg">
      <Column gap="sm" center role="status" style={styles.head}>
        <GlyphTile icon={icon} tone={tone} size={64} />
        <Txt variant="title" level={2} center>
          {t(`application.stages.${stage}.title`)}
        </Txt>
        <Txt tone="inkSoft" center>
          {t(`application.stages.${stage}.text`)}
        </Txt>
      </Column>
      {stage === 'rejected' ? <Notice tone="red" text={profile.rejectReason} /> : null}
      {slots.length ? <Divider /> : null}
      {slots.map((slot) => (
        <SlotRow key={slot.key} slot={slot} />
      ))}
      {lacking ? (
        <ActionButton
          variant={resumes ? 'solid' : 'outline'}
          title={t(stage === 'unstarted' ? 'application.resume' : 'application.completeDocuments')}
          onPress={onResume}
        />
      ) : null}
    </Surface>
  );
}

const styles = StyleSheet.create({ head: { paddingTop: SPACE.sm } });
