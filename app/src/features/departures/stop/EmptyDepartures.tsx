import { getHeadsign, parseIsoTime, type DeparturesResponse } from '@transit/core';
import Funnel from 'lucide-react-native/icons/funnel';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedDepartures } from '../../../api/hooks/usePagedDepartures';
import { useNowSec } from '../../../api/useNowSec';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLanguage } from '../../../storage/storageHooks';
import { ConnectionStateView, StateView } from '../../../ui';
import { DepartureSkeleton } from '../row/DepartureSkeleton';

const SKELETON_ROW_COUNT = 8;

interface EmptyDeparturesProps {
  query: PagedDepartures;
  isFiltered: boolean;
  onClearFilter: () => void;
}

interface NoDeparturesProps {
  response: DeparturesResponse;
  onLoadMore: () => void;
}

function NoDepartures({ response: { nextDeparture, routes }, onLoadMore }: NoDeparturesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime, formatLineName } = useFormatters();
  const language = useLanguage();
  const nowSec = useNowSec();
  const route = routes.find(({ id }) => id === nextDeparture?.routeId);
  if (!nextDeparture || !route) {
    return <StateView icon={Moon} title={t('departures.none.title')} message={t('departures.none.noNext')} />;
  }

  return (
    <StateView
      icon={Moon}
      title={t('departures.none.title')}
      message={t('departures.none.next', {
        line: formatLineName(route),
        headsign: getHeadsign(nextDeparture, language),
        time: formatDayAndTime(parseIsoTime(nextDeparture.scheduledTime), nowSec),
      })}
      action={{ label: t('departures.later.open'), onPress: onLoadMore }}
    />
  );
}

/** Says why the list has no rows. */
export function EmptyDepartures({ query, isFiltered, onClearFilter }: EmptyDeparturesProps): ReactElement {
  const { t } = useTranslation();
  const { data, status, refreshData, isLoadingMore, loadMore } = query;
  if (status === 'offline' || status === 'unavailable') {
    return (
      <ConnectionStateView
        status={status}
        offlineMessage={t('departures.offlineMessage')}
        onRetry={refreshData}
      />
    );
  }
  if (data?.departures.length === 0 && !isLoadingMore)
    return <NoDepartures response={data} onLoadMore={loadMore} />;
  if (data?.departures.length && isFiltered) {
    return (
      <StateView
        icon={Funnel}
        title={t('departures.noMatch.title')}
        message={t('departures.noMatch.message')}
        action={{ label: t('departures.noMatch.action'), onPress: onClearFilter }}
      />
    );
  }
  return <DepartureSkeleton rowCount={SKELETON_ROW_COUNT} />;
}
