import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { applicationStage, documentSlots } from '#rules/application.js';
import { Column } from '../../../../atoms/Flex';
import { Notice } from '../../../../molecules/Notice';
import { DocumentSlot } from './DocumentSlot';
import { StepPage } from './StepPage';

export function DocumentsStep({ profile, frame, onDone }) {
  const { t } = useTranslation();
  const [refused, setRefused] = useState(null);
  const stage = applicationStage(profile);
  const unfinished = stage === 'needs_documents' && Boolean(frame.progress);
  return (
    <StepPage
      name="documents"
      frame={frame}
      failure={refused === profile.documents ? t('application.documents.missing') : undefined}
      onSubmit={() => (unfinished ? setRefused(profile.documents) : onDone())}
    >
      {stage === 'rejected' ? (
        <Notice tone="red" title={profile.rejectReason} text={t('application.documents.resubmit')} />
      ) : null}
      {stage === 'pending' ? <Notice tone="green" text={t('application.documents.received')} /> : null}
      <Column gap="cards">
        {documentSlots(profile).map((slot) => (
          <DocumentSlot key={slot.key} slot={slot} saidAbove={profile.rejectReason} />
        ))}
      </Column>
      <Notice icon="lock" text={t('application.documents.privacy')} />
    </StepPage>
  );
}
