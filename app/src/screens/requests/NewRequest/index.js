import { useTranslation } from 'react-i18next';
import { CATEGORY_IDS } from '#rules/categories.js';
import { blankDraft, draftFrom, resumedDraft } from '#rules/requestDraft.js';
import { dayOf } from '#rules/time.js';
import { Spinner } from '../../../atoms/Spinner';
import { useUser } from '../../../hooks/account';
import { useRequestDraft } from '../../../hooks/requestDraft';
import { useRequest } from '../../../hooks/requests';
import { QueryState } from '../../../molecules/QueryState';
import { Section } from '../../../molecules/Section';
import { Page } from '../../../organisms/Page';
import { useNow } from '../../../utils/useNow';
import { CategoryGrid } from '../molecules/CategoryGrid';
import { RequestForm } from './molecules/RequestForm';

function Composer({ category, earlier }) {
  const { city } = useUser();
  const today = dayOf(useNow(60_000));
  const { draft, keep } = useRequestDraft(category);
  if (draft === undefined) {
    return (
      <Page>
        <Spinner />
      </Page>
    );
  }
  const blank = blankDraft({ category, city, today });
  // Edits made while posting again are a draft too, and belong to that request alone.
  const resumed = draft && (!earlier || draft.from === earlier.id);
  const fresh = earlier ? { ...draftFrom(earlier, today), from: earlier.id } : blank;
  const start = resumed ? resumedDraft(draft, today) : fresh;
  return <RequestForm start={start} blank={blank} resumed={resumed} today={today} keepDraft={keep} />;
}

/** `from` is the id of an earlier request to post again. */
export function NewRequestScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { category, from } = route.params ?? {};
  const earlier = useRequest(from);
  if (from && earlier.data) return <Composer key={from} category={earlier.data.category} earlier={earlier.data} />;
  if (!from && CATEGORY_IDS.includes(category)) return <Composer key={category} category={category} />;
  return (
    <Page width="content">
      {from ? (
        <QueryState query={earlier} />
      ) : (
        <Section title={t('home.ask')}>
          <CategoryGrid onPick={(picked) => navigation.replace('NewRequest', { category: picked })} />
        </Section>
      )}
    </Page>
  );
}
