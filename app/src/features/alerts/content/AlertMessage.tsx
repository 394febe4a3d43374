import type { Alert, Route } from '@transit/core';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../../storage/storageHooks';
import { IconNote, LineBadgeList, listDistinctLines, SPACING, Text } from '../../../ui';
import { formatPeriod, type PeriodFormat } from '../display/alertPeriod';
import { getAlertText } from '../display/alertText';
import { usePeriodFormat } from '../display/usePeriodFormat';
import { AlertBadges } from './AlertBadges';

const MAX_PERIOD_COUNT = 4;

function listPeriodLines({ activePeriods }: Alert, format: PeriodFormat): string[] {
  const lines = activePeriods
    .filter(({ activeTo }) => activeTo === null || activeTo > format.nowSec)
    .flatMap((period) => formatPeriod(period, format) ?? []);
  const count = lines.length - MAX_PERIOD_COUNT;
  return count > 0 ? [...lines.slice(0, MAX_PERIOD_COUNT), format.t('alerts.period.more', { count })] : lines;
}

/** The full text of an alert, with its lines and its current and future periods. */
export function AlertMessage({ alert, routes = [] }: { alert: Alert; routes?: Route[] }): ReactElement {
  const { t } = useTranslation();
  const { title, description } = getAlertText(alert, useLanguage(), t);
  const periodLines = listPeriodLines(alert, usePeriodFormat('minute'));
  return (
    <View style={styles.message}>
      <Text role="heading" variant="destination">
        {title}
      </Text>
      <AlertBadges alert={alert}>
        <LineBadgeList routes={listDistinctLines(routes)} />
      </AlertBadges>
      {description !== '' && <Text style={styles.description}>{description}</Text>}
      <IconNote icon={Calendar} text={periodLines.join('\n') || t('alerts.period.unspecified')} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: 10, paddingHorizontal: SPACING.gutter },
  description: { lineHeight: 22 },
});
