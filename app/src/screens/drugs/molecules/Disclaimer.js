import { useTranslation } from 'react-i18next';
import { Notice } from '../../../molecules/Notice';

export function Disclaimer() {
  const { t } = useTranslation();
  return <Notice text={`${t('drugs.notAdvice')} ${t('drugs.source')}`} />;
}
