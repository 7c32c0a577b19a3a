import { Page } from '../../../organisms/Page';

export function CheckoutScreen() {
  return <Page />;
}
