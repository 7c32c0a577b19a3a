import { useTranslation } from 'react-i18next';
import { Surface } from '../../../../atoms/Surface';
import { BlankSlate } from '../../../../molecules/BlankSlate';
import { Notice } from '../../../../molecules/Notice';
import { openScreen } from '../../../../navigation/routes';
import { Page } from '../../../../organisms/Page';

const TONES = { suspended: 'red', rejected: 'red', unfinished: 'brand', pending: 'amber' };

function stageOf({ suspended, verification, documents }) {
  if (suspended) return 'suspended';
  if (verification === 'rejected') return 'rejected';
  return new Set(documents.map((each) => each.kind)).size < 2 ? 'unfinished' : 'pending';
}

/** All that an expert sees before approval: where they stand, and how many requests are waiting. */
export function LockedFeed({ profile, waitingCount }) {
  const { t } = useTranslation();
  const stage = stageOf(profile);
  const action = ['unfinished', 'rejected'].includes(stage) && {
    title: t(`feed.locked.${stage}.action`),
    onPress: () => openScreen('ExpertOnboarding'),
  };
  return (
    <Page>
      <Notice
        tone={TONES[stage]}
        icon={stage === 'pending' ? 'timer-sand' : undefined}
        title={t(`feed.locked.${stage}.title`)}
        text={(stage === 'rejected' && profile.rejectReason) || t(`feed.locked.${stage}.text`)}
        action={action}
      />
      <Surface>
        <BlankSlate
          icon="lock"
          title={waitingCount ? t('feed.waiting', { count: waitingCount }) : t('feed.noneWaiting')}
          hint={t('feed.lockedHint')}
          action={{ title: t('feed.sendOffer'), icon: 'send', variant: 'outline', disabled: true }}
        />
      </Surface>
    </Page>
  );
}
