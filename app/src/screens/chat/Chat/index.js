import { Page } from '../../../organisms/Page';

export function ChatScreen() {
  return <Page />;
}
