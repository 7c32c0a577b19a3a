import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';

/** The bundled reference. On the web it is a chunk of its own, fetched when a screen first asks for it. */
export function useDrugReference() {
  return useQuery({
    queryKey: ['drugReference'],
    queryFn: async () => (await import('#rules/drugs/reference.js')).buildReference(),
    staleTime: 'static',
    gcTime: Infinity,
    networkMode: 'always',
    structuralSharing: false,
  });
}

export function useDrugMatches(typed) {
  const reference = useDrugReference();
  const text = useDeferredValue(typed).trim();
  const { data } = reference;
  return { reference, matches: useMemo(() => (data && text ? data.search(text) : []), [data, text]) };
}
