import { Page } from '../../../organisms/Page';

export function AppointmentListScreen() {
  return <Page />;
}
