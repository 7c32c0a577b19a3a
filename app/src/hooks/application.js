import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { UPLOAD_BYTES } from '#rules/limits.js';
import { ApiError } from '../api/transport/ApiError';
import { useAccountStore } from './account';

const DRAFT = 'applicationDraft';

/** What has been typed into the application and not yet saved. `keep` merges changes in, and `drop` forgets fields. */
export function useApplicationDraft() {
  const store = useAccountStore();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: [DRAFT],
    queryFn: async () => (await store.get(DRAFT).catch(() => null)) ?? {},
    staleTime: Infinity,
  });
  function rewrite(change) {
    const next = queryClient.setQueryData([DRAFT], (old = {}) => change(old));
    // A draft that cannot be stored is still on screen, and saving it to the server reports its own failure.
    store.set(DRAFT, next).catch(() => {});
  }
  return {
    values: query.data,
    keep: (changes) => rewrite((old) => ({ ...old, ...changes })),
    drop: (names) => rewrite((old) => Object.fromEntries(Object.entries(old).filter(([key]) => !names.includes(key)))),
  };
}

/** Opens a picker and sends what was chosen through an upload mutation. `progress` is null unless it is on its way. */
export function useChosenUpload(upload, fields) {
  const [progress, setProgress] = useState(null);
  const { mutate, error } = useMutation({
    async mutationFn(choose) {
      const picked = await choose();
      if (!picked) return;
      if (picked.bytes > UPLOAD_BYTES) throw new ApiError('upload_over_limit');
      setProgress(0);
      await upload.mutateAsync({ ...fields, file: picked.file, onProgress: setProgress });
    },
    onSettled: () => setProgress(null),
  });
  return { start: mutate, progress, error: error?.fields?.file ? { code: error.fields.file } : error };
}
