import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** While a form is `unsent`, asks before its screen is closed. */
export function LeaveGuard({ unsent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(unsent, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmSheet
      danger
      open={Boolean(leaving)}
      title={t('unsent.title')}
      text={t('unsent.text')}
      confirmTitle={t('unsent.leave')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
