import { Page } from '../../../organisms/Page';

export function SendOfferScreen() {
  return <Page />;
}
