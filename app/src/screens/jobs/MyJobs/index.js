import { Page } from '../../../organisms/Page';

export function MyJobsScreen() {
  return <Page />;
}
