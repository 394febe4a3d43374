import { OPERATOR_CREDITS, parseBelgianTime, SOURCE_ATTRIBUTIONS } from '@transit/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOperators } from '../../api/hooks/useOperators';
import { useNowSec } from '../../api/useNowSec';
import { useFormatters } from '../../i18n/useFormatters';
import { Callout, RowGroup, SPACING, Text } from '../../ui';
import { OperatorRow, SourceRow } from './CreditRows';
import { SettingsPage } from './SettingsPage';
import { useLastRefreshText } from './useLastRefreshText';

/** The credits in `core` make this page complete without a connection; a response adds dates and feed status. */
export function DataSourcesView({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data, status } = useOperators();
  const nowSec = useNowSec();
  const lastRefreshText = useLastRefreshText();
  const lastDate = data && formatDate(parseBelgianTime(data.lastServiceDate, '12:00'), nowSec);
  const validityText = lastDate && t('settings.dataSources.validUntil', { date: lastDate });

  return (
    <SettingsPage title={t('settings.dataSources.title')} onBack={onBack}>
      <Callout
        icon={RefreshCw}
        tone="action"
        title={t('settings.dataSources.summary')}
        message={[lastRefreshText, validityText].filter(Boolean).join('\n')}
        style={styles.callout}
      />
      <RowGroup title={t('settings.dataSources.operators')} inset={SPACING.gutter}>
        {OPERATOR_CREDITS.map((credit) => (
          <OperatorRow
            key={credit.id}
            operator={data?.operators.find(({ id }) => id === credit.id) ?? credit}
            isLive={status === 'live'}
          />
        ))}
      </RowGroup>
      <Text variant="detail" color="secondary" style={styles.footnote}>
        {t('settings.dataSources.modificationNotice')}
      </Text>
      <RowGroup title={t('settings.dataSources.otherSources')} inset={SPACING.gutter}>
        {(data?.attributions ?? SOURCE_ATTRIBUTIONS).map((source) => (
          <SourceRow key={source.id} source={source} />
        ))}
      </RowGroup>
      <Text variant="detail" color="secondary" style={styles.footnote}>
        {t('settings.dataSources.disclaimer')}
      </Text>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  callout: { marginTop: SPACING.sm },
  footnote: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
