import { Page } from '../../../organisms/Page';

export function WorkingTimesScreen() {
  return <Page />;
}
