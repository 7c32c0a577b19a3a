import { serviceById } from '#rules/services.js';
import { Portrait } from '../../../../atoms/Portrait';
import { useFormat } from '../../../../i18n/format';
import { ListRow } from '../../../../molecules/ListRow';

export function CourseExpert({ expert, service }) {
  const { language } = useFormat();
  return (
    <ListRow
      before={<Portrait name={expert.name} photo={expert.photoUrl} size={44} />}
      title={expert.name}
      detail={serviceById(service).name[language]}
    />
  );
}
