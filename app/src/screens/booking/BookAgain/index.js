import { Page } from '../../../organisms/Page';

export function BookAgainScreen() {
  return <Page />;
}
