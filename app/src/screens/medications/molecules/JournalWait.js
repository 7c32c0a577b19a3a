import { QueryState } from '../../../molecules/QueryState';
import { Page } from '../../../organisms/Page';

/** The page while the journal is being read, or why it could not be. */
export function JournalWait({ error, retry }) {
  return (
    <Page>
      <QueryState query={{ error, refetch: () => retry().catch(() => {}) }} />
    </Page>
  );
}
