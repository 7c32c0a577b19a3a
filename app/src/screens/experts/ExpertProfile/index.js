import { Page } from '../../../organisms/Page';

export function ExpertProfileScreen() {
  return <Page />;
}
