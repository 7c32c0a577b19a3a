import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { UserContext } from '../src/hooks/account';
import { ConsentContext } from '../src/hooks/consent';
import { createQueryClient } from '../src/hooks/queryClient';
import { addTexts } from '../src/i18n';
import * as areas from '../src/i18n/areas';

addTexts(areas);

export const SAMPLE_CLIENT = {
  id: 'c1',
  role: 'client',
  name: 'Örnek Danışan',
  email: 'ornek@example.com',
  city: 'İstanbul',
  language: 'tr',
  healthConsent: true,
};

/** Draws a part or screen in Turkish, for a signed-in user, with a cache of its own. */
export function renderPart(element, { user = SAMPLE_CLIENT } = {}) {
  const queryClient = createQueryClient();
  // The cache's five-minute timers would keep Jest from exiting.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({ queries, mutations: { ...mutations, gcTime: Infinity } });
  const ensureConsent = async () => user.healthConsent;
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <UserContext value={user}>
        <ConsentContext value={ensureConsent}>{children}</ConsentContext>
      </UserContext>
    </QueryClientProvider>
  );
  return { ...render(element, { wrapper }), queryClient };
}
