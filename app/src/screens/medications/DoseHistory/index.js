import { Page } from '../../../organisms/Page';

export function DoseHistoryScreen() {
  return <Page />;
}
