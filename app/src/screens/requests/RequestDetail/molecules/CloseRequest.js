import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CLIENT_CLOSE_REASONS } from '#rules/states/request.js';
import { ActionButton } from '../../../../atoms/ActionButton';
import { useCloseRequest } from '../../../../hooks/requests';
import { CheckRow } from '../../../../molecules/CheckRow';
import { ConfirmSheet } from '../../../../organisms/ConfirmSheet';

export function CloseRequest({ requestId }) {
  const { t } = useTranslation();
  const close = useCloseRequest(requestId);
  const [asking, setAsking] = useState(false);
  const [reason, setReason] = useState();

  function dismiss() {
    setAsking(false);
    close.reset();
  }

  return (
    <>
      <ActionButton
        variant="quietRed"
        icon="x-circle"
        title={t('requestDetail.close')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        open={asking}
        title={t('requestDetail.closeWhy')}
        text={t('requestDetail.closeEffect')}
        confirmTitle={t('requestDetail.close')}
        disabled={!reason}
        busy={close.isPending}
        error={close.error}
        onConfirm={() => close.mutate(reason, { onSuccess: dismiss })}
        onClose={dismiss}
      >
        <View role="radiogroup" aria-label={t('requestDetail.closeWhy')}>
          {CLIENT_CLOSE_REASONS.map((each) => (
            <CheckRow
              key={each}
              role="radio"
              title={t(`closeReasons.${each}`)}
              value={each === reason}
              onChange={() => setReason(each)}
            />
          ))}
        </View>
      </ConfirmSheet>
    </>
  );
}
