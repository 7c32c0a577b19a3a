import { Page } from '../../../organisms/Page';

export function ExpertEarningsScreen() {
  return <Page />;
}
