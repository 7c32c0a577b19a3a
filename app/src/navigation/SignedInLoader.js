import { useQuery } from '@tanstack/react-query';
import { QueryState } from '../molecules/QueryState';
import { Page } from '../organisms/Page';

/**
 * Everything behind the sign-in is one lazy chunk. Metro moves whatever two chunks share into the first load, so a
 * chunk per screen would make Welcome heavier, and would break screens not yet visited when the network drops.
 */
export const loadSignedInApp = () => import('./SignedInApp');

export function SignedInLoader() {
  const code = useQuery({
    queryKey: ['signedInApp'],
    queryFn: async () => ({ App: (await loadSignedInApp()).SignedInApp }),
    staleTime: 'static',
  });
  if (code.data) return <code.data.App />;
  return (
    <Page centred>
      <QueryState query={code} />
    </Page>
  );
}
