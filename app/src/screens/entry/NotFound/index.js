import { useTranslation } from 'react-i18next';
import { BlankSlate } from '../../../molecules/BlankSlate';
import { Page } from '../../../organisms/Page';

export function NotFoundScreen({ navigation }) {
  const { t } = useTranslation();
  const action = { title: t('notFound.home'), onPress: () => navigation.popToTop() };
  return (
    <Page centred>
      <BlankSlate icon="map" title={t('errors.status_404')} hint={t('notFound.hint')} action={action} />
    </Page>
  );
}
