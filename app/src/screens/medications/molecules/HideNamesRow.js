import { useTranslation } from 'react-i18next';
import { Surface } from '../../../atoms/Surface';
import { useJournal } from '../../../hooks/medications';
import { SwitchRow } from '../../../molecules/SwitchRow';
import { showFailure } from '../../../utils/toast';

export function HideNamesRow() {
  const { t } = useTranslation();
  const [{ hideNames }, journal] = useJournal();
  return (
    <Surface>
      <SwitchRow
        icon="eye-off"
        title={t('medications.hideNames')}
        detail={t('medications.hideNamesHint')}
        value={hideNames}
        onChange={(hidden) => journal.hideNames(hidden).catch(showFailure)}
      />
    </Surface>
  );
}
