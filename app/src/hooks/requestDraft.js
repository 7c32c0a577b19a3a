import { useCallback, useEffect, useState } from 'react';
import { useAccountStore } from './account';

// One value holds every category's draft: the store does not encrypt names, and a category is health data.
const DRAFTS = 'requestDrafts';

/** The category's unsent request on this device. `draft` is undefined while it is read, and null when there is none. */
export function useRequestDraft(category) {
  const store = useAccountStore();
  const [draft, setDraft] = useState();
  useEffect(() => {
    store.get(DRAFTS).then(
      (drafts) => setDraft(drafts?.[category] ?? null),
      () => setDraft(null),
    );
  }, [store, category]);
  // A device that cannot store must still be able to post.
  const keep = useCallback(
    (values) => store.update(DRAFTS, (drafts) => ({ ...drafts, [category]: values })).catch(() => {}),
    [store, category],
  );
  return { draft, keep };
}
