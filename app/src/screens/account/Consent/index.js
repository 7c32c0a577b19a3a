import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../atoms/Flex';
import { GlyphTile } from '../../../atoms/GlyphTile';
import { Txt } from '../../../atoms/Txt';
import { useUser } from '../../../hooks/account';
import { ConsentContext, useGiveConsent } from '../../../hooks/consent';
import { ConfirmSheet } from '../../../organisms/ConfirmSheet';

const POINTS = { what: 'lock', who: 'eye', others: 'users', withdraw: 'rotate-ccw' };

function ConsentSheet({ onAnswer }) {
  const { t } = useTranslation();
  const consent = useGiveConsent();
  return (
    <ConfirmSheet
      open
      title={t('consent.title')}
      text={t('consent.intro')}
      confirmTitle={t('consent.agree')}
      cancelTitle={t('consent.decline')}
      busy={consent.isPending}
      error={consent.error}
      onConfirm={() => consent.mutate(undefined, { onSuccess: () => onAnswer(true) })}
      onClose={() => onAnswer(false)}
    >
      {Object.entries(POINTS).map(([point, icon]) => (
        <Row key={point} gap="md" top>
          <GlyphTile icon={icon} size={36} />
          <Txt>{t(`consent.${point}`)}</Txt>
        </Row>
      ))}
    </ConfirmSheet>
  );
}

/** Serves `useHealthConsent` to everything inside it. */
export function ConsentGate({ children }) {
  const { healthConsent } = useUser();
  const [waiting, setWaiting] = useState([]);
  const ensureConsent = useCallback(
    async () => healthConsent || new Promise((resolve) => setWaiting((others) => [...others, resolve])),
    [healthConsent],
  );

  function answer(given) {
    setWaiting([]);
    for (const resolve of waiting) resolve(given);
  }

  return (
    <ConsentContext value={ensureConsent}>
      {children}
      {waiting.length ? <ConsentSheet onAnswer={answer} /> : null}
    </ConsentContext>
  );
}
