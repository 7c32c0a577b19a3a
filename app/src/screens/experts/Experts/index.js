import { Page } from '../../../organisms/Page';

export function ExpertsScreen() {
  return <Page />;
}
