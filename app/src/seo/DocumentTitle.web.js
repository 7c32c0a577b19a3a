import { useEffect } from 'react';
import { Helmet, HelmetProvider } from 'react-helmet-async';
import { useTranslation } from 'react-i18next';
import { useColors, useScheme } from '../theme';

export function DocumentTitle({ title }) {
  const { t } = useTranslation();
  return <Helmet title={`${title} · ${t('common.appName')}`} />;
}

/** Carries language and theme over to what the browser draws itself: scroll bars, pickers and the focus ring. */
export function DocumentRoot({ children }) {
  const { language } = useTranslation().i18n;
  const scheme = useScheme();
  const { brand, page } = useColors();
  useEffect(() => {
    const root = document.documentElement;
    root.lang = language;
    root.style.colorScheme = scheme;
    root.style.setProperty('--focus', brand);
    document.body.style.background = page;
  }, [language, scheme, brand, page]);
  return <HelmetProvider>{children}</HelmetProvider>;
}
