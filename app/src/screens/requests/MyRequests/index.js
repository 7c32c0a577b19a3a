import { Page } from '../../../organisms/Page';

export function MyRequestsScreen() {
  return <Page />;
}
