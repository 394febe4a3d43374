import { useTranslation } from 'react-i18next';
import { useNowSec } from '../../../api/useNowSec';
import { useFormatters } from '../../../i18n/useFormatters';
import type { PeriodFormat } from './alertPeriod';

export function usePeriodFormat(precision: PeriodFormat['precision']): PeriodFormat {
  const { t } = useTranslation();
  return { nowSec: useNowSec(), precision, formatters: useFormatters(), t };
}
