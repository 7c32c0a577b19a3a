import { Page } from '../../../organisms/Page';

export function RequestDetailScreen() {
  return <Page />;
}
