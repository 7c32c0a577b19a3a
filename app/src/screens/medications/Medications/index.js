import { Page } from '../../../organisms/Page';

export function MedicationsScreen() {
  return <Page />;
}
