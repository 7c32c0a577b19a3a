import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../../hooks/profile';
import { BlankSlate } from '../../../molecules/BlankSlate';
import { hasUsableData, QueryState } from '../../../molecules/QueryState';
import { openScreen } from '../../../navigation/routes';
import { Page } from '../../../organisms/Page';
import { pricesFor } from './TermsFields';

/** Gives its child the expert's profile once that is known to list a service for this request. */
export function WithPriceList({ request, children }) {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  if (hasUsableData(profile) && pricesFor(profile.data, request).length) return children(profile.data);
  const action = { title: t('feed.openProfile'), onPress: () => openScreen('MyProfile') };
  return (
    <Page>
      <QueryState query={profile}>
        {() => (
          <BlankSlate icon="tag" title={t('offering.noPrices')} hint={t('offering.noPricesHint')} action={action} />
        )}
      </QueryState>
    </Page>
  );
}
