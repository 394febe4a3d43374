import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from './formatters';

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatters(t, i18n.language), [t, i18n.language]);
}
