import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { serverUrl } from '../config/environment';
import { useScheme } from '../theme';

/** The address with the reader's language and theme. They are read once: a new address would empty the page's fields. */
export function useHostedUrl(path) {
  const { language } = useTranslation().i18n;
  const [look] = useState(`lang=${language}&theme=${useScheme()}`);
  return `${serverUrl(path)}${path.includes('?') ? '&' : '?'}${look}`;
}
