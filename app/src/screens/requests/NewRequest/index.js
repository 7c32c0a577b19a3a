import { Page } from '../../../organisms/Page';

export function NewRequestScreen() {
  return <Page />;
}
