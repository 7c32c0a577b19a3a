import { Page } from '../../../organisms/Page';

export function AppointmentDetailScreen() {
  return <Page />;
}
