import { Page } from '../../../organisms/Page';

export function ExpertOnboardingScreen() {
  return <Page />;
}
