import { Page } from '../../../organisms/Page';

export function MedicationFormScreen() {
  return <Page />;
}
