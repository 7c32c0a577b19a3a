import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../molecules/Notice';

/** A saved profile that shows unsaved edits says so, or they would pass for what clients see. */
export function RestoredNotice({ form, profile }) {
  const { t } = useTranslation();
  if (!form.restored || !profile.categories.length) return null;
  const action = { title: t('application.discard'), variant: 'outline', onPress: form.discard };
  return <Notice icon="history" text={t('application.restored')} action={action} />;
}
