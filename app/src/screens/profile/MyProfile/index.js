import { Page } from '../../../organisms/Page';

export function MyProfileScreen() {
  return <Page />;
}
