import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ActionButton } from '../../../atoms/ActionButton';
import { Txt } from '../../../atoms/Txt';
import { serverUrl } from '../../../config/environment';
import { EntryPage } from '../../../organisms/EntryPage';
import { SignOutLink } from '../SignOutLink';

export function StaffNoticeScreen() {
  const { t } = useTranslation();
  return (
    <EntryPage title={t('firstRun.staffTitle')} below={<SignOutLink />}>
      <Txt tone="inkSoft">{t('firstRun.staffHint')}</Txt>
      <ActionButton
        icon="external-link"
        title={t('firstRun.staffOpen')}
        onPress={() => Linking.openURL(serverUrl('/staff'))}
      />
    </EntryPage>
  );
}
