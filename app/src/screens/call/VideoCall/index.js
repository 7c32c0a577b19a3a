import { Page } from '../../../organisms/Page';

export function VideoCallScreen() {
  return <Page />;
}
