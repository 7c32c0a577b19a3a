import { Page } from '../../../organisms/Page';

export function DrugPageScreen() {
  return <Page />;
}
