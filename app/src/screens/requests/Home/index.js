import { Page } from '../../../organisms/Page';

export function HomeScreen() {
  return <Page />;
}
