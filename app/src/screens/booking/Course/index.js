import { Page } from '../../../organisms/Page';

export function CourseScreen() {
  return <Page />;
}
