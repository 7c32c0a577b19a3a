import { Page } from '../../../organisms/Page';

export function DrugSearchScreen() {
  return <Page />;
}
