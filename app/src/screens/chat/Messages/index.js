import { Page } from '../../../organisms/Page';

export function MessagesScreen() {
  return <Page />;
}
