import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PagedDepartures } from '../../../api/hooks/usePagedDepartures';
import { useNowSec } from '../../../api/useNowSec';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING, Text, TextButton } from '../../../ui';

/** States the end of the list, because under a filter a loaded page can add no row. */
export function LaterDeparturesFooter({ query }: { query: PagedDepartures }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const nowSec = useNowSec();
  const { data, status, endSec, isLoadingMore, loadMore } = query;
  if (status === 'offline' || status === 'unavailable' || !data?.departures.length) return null;
  return (
    <View style={styles.footer}>
      {endSec !== undefined && (
        <Text variant="detail" color="secondary">
          {t('departures.later.until', { time: formatDayAndTime(endSec, nowSec) })}
        </Text>
      )}
      <TextButton
        icon={ChevronDown}
        label={t('departures.later.open')}
        isBusy={isLoadingMore}
        onPress={loadMore}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', padding: SPACING.sm } });
