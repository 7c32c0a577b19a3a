import { useTranslation } from 'react-i18next';
import { openNotificationSettings } from '../../../../device/doseReminders';
import { useExactAlarms, useReminderPermission } from '../../../../hooks/reminders';
import { Notice } from '../../../../molecules/Notice';

/** Whatever stands between the user and a reminder on time. */
export function ReminderNotices() {
  const { t } = useTranslation();
  const { permission, ask } = useReminderPermission();
  const exactAlarms = useExactAlarms();
  const toSettings = (onPress) => onPress && { title: t('medications.openSettings'), variant: 'outline', onPress };
  return (
    <>
      {permission === 'denied' ? (
        <Notice
          tone="amber"
          icon="bell-off"
          title={t('medications.denied')}
          text={t('medications.deniedHint')}
          action={toSettings(openNotificationSettings)}
        />
      ) : null}
      {permission === 'undetermined' ? (
        <Notice icon="bell" text={t('medications.askHint')} action={{ title: t('medications.allow'), onPress: ask }} />
      ) : null}
      {permission === 'granted' && exactAlarms.needed ? (
        <Notice tone="amber" icon="alarm" text={t('medications.exactHint')} action={toSettings(exactAlarms.open)} />
      ) : null}
    </>
  );
}
