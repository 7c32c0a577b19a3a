import { useUser } from '../../../hooks/account';
import { useCourse } from '../../../hooks/courses';
import { hasUsableData, QueryState } from '../../../molecules/QueryState';
import { Page } from '../../../organisms/Page';
import { ClientCourse } from './molecules/ClientCourse';
import { ExpertCourse } from './molecules/ExpertCourse';

export function CourseScreen({ route }) {
  const course = useCourse(route.params.courseId);
  const Side = useUser().role === 'expert' ? ExpertCourse : ClientCourse;
  if (hasUsableData(course)) return <Side course={course.data} />;
  return (
    <Page>
      <QueryState query={course} />
    </Page>
  );
}
