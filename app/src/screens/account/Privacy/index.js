import { Page } from '../../../organisms/Page';

export function PrivacyScreen() {
  return <Page />;
}
