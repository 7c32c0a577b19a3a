import { Page } from '../../../organisms/Page';

export function FeedScreen() {
  return <Page />;
}
